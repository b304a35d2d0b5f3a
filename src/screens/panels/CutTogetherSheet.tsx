import { observer } from 'mobx-react-lite';
import { Fragment, useMemo, useState } from 'react';
import type { RowsToCut } from '../../data/queries/panels';
import { cutLength, cutWidth } from '../../domain/calculators';
import { formatNeed, lengthEntry, type LengthEntry } from '../../domain/lengths';
import { lengthOfRows } from '../../domain/rows';
import { countOf } from '../../domain/text';
import { lengthProblem, LIMITS } from '../../domain/validation';
import { feelCut } from '../../platform/haptics';
import { Banner, LengthField, Text, useUnits } from '../../ui';
import { CutDiagram } from '../../ui/drawings/CutDiagram';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLive, useLoft } from '../common/loft';
import { Taking } from '../common/Taking';
import { useGo } from '../routes';

type Batch = RowsToCut['batches'][number];

function piecesOf({ rows }: Batch) {
  let along = 0;
  return rows.flatMap((row) => {
    const start = along;
    let across = 0;
    along += row.length.mm;
    return row.panels.map((panel) => {
      const [end, from, to] = [start + cutLength(panel).mm, across, (across += cutWidth(panel).mm)];
      const outline: [number, number][] = [
        [start, from],
        [end, from],
        [end, to],
        [start, to],
      ];
      return { label: panel.code, outline };
    });
  });
}

function Rows({ batch, usedMm }: { batch: Batch; usedMm?: number }) {
  const { roll, rows } = batch;
  const pieces = useMemo(() => piecesOf(batch), [batch]);
  const laid = lengthOfRows(rows);
  return (
    <>
      <Text variant="strong">{`${countOf(pieces.length, 'panel')} in ${countOf(rows.length, 'row')} from ${roll.label}`}</Text>
      <CutDiagram rollWidthMm={roll.widthMm} lengthMm={laid.mm} pieces={pieces} maxHeight={220} />
      <Taking roll={roll} laid={laid} usedMm={usedMm} panelCount={pieces.length} />
    </>
  );
}

interface CutTogetherProps {
  panelIds: string[];
  onCut: () => void;
  onClose: () => void;
}

function CutTogetherForm({ layout, panelIds, onCut, onClose }: CutTogetherProps & { layout: RowsToCut }) {
  const loft = useLoft();
  const go = useGo();
  const { system, unitFor } = useUnits();
  const { batches, plans, withoutRoll } = layout;
  const forEachRoll = <Value,>(value: (batch: Batch) => Value) =>
    Object.fromEntries(batches.map((batch) => [batch.roll.id, value(batch)]));

  const form = useForm({
    labels: forEachRoll(
      ({ roll }) => `Length actually used${batches.length > 1 ? ` from ${roll.label}` : ''}`,
    ),
    initial: forEachRoll((): LengthEntry => lengthEntry(null, unitFor('stock'))),
    read(reader) {
      const usedMm: Record<string, number> = {};
      for (const { roll } of batches) {
        const mm = reader.optionalLength(roll.id);
        reader.check({ [roll.id]: lengthProblem(mm, LIMITS.longestRollMm, 'stock', system) });
        if (mm !== null) usedMm[roll.id] = mm;
      }
      return usedMm;
    },
    save: (usedMm) => loft.attempt('cutPanels', panelIds, usedMm),
  });

  return (
    <FormSheet
      title="Cut together"
      form={form}
      saveLabel={`Cut ${countOf(panelIds.length, 'panel')}`}
      onClose={onClose}
      onSaved={() => {
        feelCut();
        onCut();
      }}
    >
      {plans.map(({ id, lengthMm, pieceCount }) => (
        <Banner
          key={id}
          tone="warning"
          message={`A cut plan lays ${countOf(pieceCount, 'panel')} in ${formatNeed(lengthMm, system)}`}
          detail="If you cut by the plan, book it there. This books the rows below."
          action={{
            label: 'Open the plan',
            onPress: () => {
              onClose();
              go.navigate('Plan', { id });
            },
          }}
        />
      ))}
      {batches.map((batch) => (
        <Fragment key={batch.roll.id}>
          <Rows batch={batch} usedMm={form.draft[batch.roll.id]} />
          <LengthField {...form.field(batch.roll.id)} kind="stock" hint="Only if it differs" />
        </Fragment>
      ))}
      {withoutRoll > 0 && (
        <Banner
          message={`${countOf(withoutRoll, 'panel has', 'panels have')} no roll`}
          detail="No cloth is deducted for those."
        />
      )}
    </FormSheet>
  );
}

export const CutTogetherSheet = observer(function CutTogetherSheet(props: CutTogetherProps) {
  const [panelIds] = useState(props.panelIds);
  const layout = useLive('rowsToCut', panelIds).value;
  return layout ? <CutTogetherForm {...props} layout={layout} /> : null;
});
