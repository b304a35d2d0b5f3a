import { observer } from 'mobx-react-lite';
import { Fragment, useMemo, useState } from 'react';
import type { RowsToCut } from '../../data/queries/panels';
import {
  cutLength,
  cutWidth,
  describeTooWide,
  fitsAcross,
  splitLabel,
  TOO_WIDE,
} from '../../domain/calculators';
import { codesOf, shortCodesOf } from '../../domain/codes';
import { formatNeed, NOTHING, toMm, type Length } from '../../domain/lengths';
import { lengthOfRows, placesInRows } from '../../domain/rows';
import { countOf } from '../../domain/text';
import { takeProblem } from '../../domain/validation';
import { rectangle, type Point } from '../../geometry';
import { feelCut } from '../../platform/haptics';
import { commands } from '../../stores/commands';
import { Banner, LengthField, Text, useUnits } from '../../ui';
import { CutDiagram } from '../../ui/drawings/CutDiagram';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLive } from '../common/loft';
import { Taking } from '../common/Taking';
import { useGo } from '../routes';

type Batch = RowsToCut['batches'][number];

/** A panel that is too wide is listed in a warning, and its row is left bare, since no way of drawing it is true. */
function piecesOf({ roll, rows }: Batch) {
  const places = [...placesInRows(rows).places];
  const labelOf = shortCodesOf(places.map(([panel]) => panel));
  return places.flatMap(([panel, { along, across }]) => {
    if (!fitsAcross(panel, roll.width)) return [];
    const corners = rectangle(toMm(cutLength(panel)), toMm(cutWidth(panel)));
    return {
      label: labelOf(panel),
      outline: corners.map(([x, y]): Point => [x + toMm(along), y + toMm(across)]),
    };
  });
}

function FromOneRoll({
  batch,
  used,
  onSplit,
}: {
  batch: Batch;
  used?: Length;
  onSplit: (id: string) => void;
}) {
  const { system } = useUnits();
  const { roll, rows } = batch;
  const pieces = useMemo(() => piecesOf(batch), [batch]);
  const panels = rows.flatMap((row) => row.panels);
  const tooWide = panels.filter((panel) => !fitsAcross(panel, roll.width));
  const [first] = tooWide;
  const laid = lengthOfRows(rows);
  return (
    <>
      <Text variant="strong">{`${countOf(panels.length, 'panel')} in ${countOf(rows.length, 'row')} from ${roll.label}`}</Text>
      {first && (
        <Banner
          tone="danger"
          message={TOO_WIDE}
          detail={describeTooWide(tooWide, codesOf(panels), roll, system)}
          action={{ label: splitLabel(first), onPress: () => onSplit(first.id) }}
        />
      )}
      {pieces.length > 0 && (
        <CutDiagram
          rollWidthMm={toMm(roll.width)}
          lengthMm={toMm(laid)}
          pieces={pieces}
          color={roll.color}
          maxHeight={220}
        />
      )}
      <Taking roll={roll} length={used || laid} />
    </>
  );
}

interface CutTogetherProps {
  panelIds: string[];
  onCut?: () => void;
  onClose: () => void;
}

function CutTogetherForm({ layout, panelIds, onCut, onClose }: CutTogetherProps & { layout: RowsToCut }) {
  const go = useGo();
  const { system, entryFor } = useUnits();
  const { batches, plans, withoutRoll } = layout;
  const forEachRoll = <Value,>(value: (batch: Batch) => Value) =>
    Object.fromEntries(batches.map((batch) => [batch.roll.id, value(batch)]));

  const form = useForm({
    labels: forEachRoll(
      ({ roll }) => `Length actually used${batches.length > 1 ? ` from ${roll.label}` : ''}`,
    ),
    initial: forEachRoll(({ roll }) =>
      entryFor('stock', null, { plausible: [NOTHING, roll.remainingLength], rounding: 'up' }),
    ),
    read(reader) {
      const used: Record<string, Length> = {};
      for (const { roll } of batches) {
        const length = reader.optionalLength(roll.id);
        reader.check({ [roll.id]: takeProblem(length, system) });
        if (length !== null) used[roll.id] = length;
      }
      return used;
    },
    save: (used) => commands.cutPanels(panelIds, used),
  });

  return (
    <FormSheet
      title="Cut together"
      form={form}
      saveLabel={`Cut ${countOf(panelIds.length, 'panel')}`}
      onClose={onClose}
      onSaved={() => {
        feelCut();
        onCut?.();
      }}
    >
      {plans.map(({ id, length, pieceCount }) => (
        <Banner
          key={id}
          tone="warning"
          message={`A cut plan lays ${countOf(pieceCount, 'panel')} in ${formatNeed(length, system)}`}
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
          <FromOneRoll
            batch={batch}
            used={form.draft[batch.roll.id]}
            onSplit={(id) => {
              onClose();
              go.navigate('SplitPanel', { id });
            }}
          />
          <LengthField {...form.field(batch.roll.id)} kind="stock" hint="Only if it differs" />
        </Fragment>
      ))}
      {withoutRoll > 0 && (
        <Banner
          message={`${countOf(withoutRoll, 'panel has', 'panels have')} no roll`}
          detail="Cutting those takes nothing from stock."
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
