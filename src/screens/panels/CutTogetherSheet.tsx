import { observer } from 'mobx-react-lite';
import { Fragment, useMemo, useState } from 'react';
import type { RowsToCut } from '../../data/queries/panels';
import { cutLength, cutWidth } from '../../domain/calculators';
import {
  fits,
  formatExact,
  formatNeed,
  formatStock,
  lengthEntry,
  span,
  type LengthEntry,
} from '../../domain/lengths';
import { lengthOfRows } from '../../domain/rows';
import { lengthTaken, NOT_ENOUGH, remainingOn } from '../../domain/stock';
import { countOf } from '../../domain/text';
import { lengthProblem, LIMITS } from '../../domain/validation';
import { feelCut } from '../../platform/haptics';
import { Banner, Fact, LengthField, Text, useUnits } from '../../ui';
import { CutDiagram } from '../../ui/drawings/CutDiagram';
import { useForm } from '../shared/form';
import { FormSheet } from '../shared/FormFrames';
import { useLive, useLoft } from '../shared/loft';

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
  const { system } = useUnits();
  const { roll, rows } = batch;
  const pieces = useMemo(() => piecesOf(batch), [batch]);
  const laid = lengthOfRows(rows);
  const wanted = usedMm ? span(usedMm) : laid;
  const enough = fits(wanted, remainingOn(roll), system);
  const takenMm = enough ? lengthTaken(roll, wanted, pieces.length, system).mm : wanted.mm;
  return (
    <>
      <Text variant="strong">{`${countOf(pieces.length, 'panel')} in ${countOf(rows.length, 'row')} from ${roll.label}`}</Text>
      <CutDiagram rollWidthMm={roll.widthMm} lengthMm={laid.mm} pieces={pieces} maxHeight={220} />
      <Fact
        label="Takes"
        value={formatStock(takenMm, system, 'nearest')}
        detail={system === 'metric' ? formatExact(takenMm) : undefined}
      />
      {enough ? (
        <Fact label="Leaves" value={formatStock(roll.remainingLengthMm - takenMm, system)} />
      ) : (
        <Banner
          tone="danger"
          message={NOT_ENOUGH}
          detail={`It is ${formatNeed(takenMm - roll.remainingLengthMm, system)} short.`}
        />
      )}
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
  const { system, unitFor } = useUnits();
  const { batches, withoutRoll } = layout;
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
