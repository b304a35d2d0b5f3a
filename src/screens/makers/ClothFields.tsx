import { compact, uniq } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import type { MakerSourceRecords } from '../../data/queries/assemblies';
import { excess, formatNeed, formatSize, formatStock } from '../../domain/lengths';
import { countOf, joined } from '../../domain/text';
import type { Assembly, Part } from '../../patterns/assembly';
import type { ClothNeed } from '../../patterns/clothNeeds';
import { Banner, Fact, LengthField, PickerField, useUnits } from '../../ui';
import { useLive } from '../common/loft';
import { RollPicker } from '../common/RollPicker';
import { PARTS, type ClothValues } from './cloths';
import type { FieldsProps } from './maker';

interface ClothFieldsProps {
  form: FieldsProps<unknown, ClothValues>['form'];
  records: MakerSourceRecords;
  /** The latest that the measurements made, which says what parts there are. */
  assembly?: Assembly;
  needs: ClothNeed[];
}

export const ClothFields = observer(function ClothFields({
  form,
  records,
  assembly,
  needs,
}: ClothFieldsProps) {
  const { system } = useUnits();
  const [picking, setPicking] = useState<Part | null>(null);
  const choiceFor = (part: Part) => form.values[`clothRoll_${part}`];
  const idFor = (part: Part) => {
    const choice = choiceFor(part);
    return choice === 'body' ? null : (choice?.id ?? null);
  };
  const leaving = [...records.panels, ...(records.panel ? [records.panel] : [])].map(({ id }) => id);
  const rollIds = uniq(compact([...PARTS.map(idFor), ...records.rolls.map(({ id }) => id)]));
  const rolls = useLive('rollsToMakeFrom', rollIds, records.project.id, leaving).value ?? [];
  const rollWith = (id: string | null) => rolls.find((roll) => roll.id === id);
  const shown = PARTS.filter(
    (part) => choiceFor(part) !== 'body' || assembly?.pieces.some((piece) => piece.part === part),
  );

  function fieldsFor(part: Part) {
    const { label, value, onChange } = form.field(`clothRoll_${part}`);
    const roll = rollWith(idFor(part));
    return (
      <Fragment key={part}>
        {!records.project.isQuote && (
          <PickerField
            label={label}
            value={roll?.label ?? null}
            placeholder={value === 'body' ? 'The same cloth' : value ? ' ' : 'No roll yet'}
            hint={roll && `${formatSize(roll.width, system)} wide · ${formatStock(roll.room, system)} free`}
            onPress={() => setPicking(part)}
            onClear={() => onChange(part === 'body' ? null : 'body')}
          />
        )}
        {value === null && <LengthField {...form.field(`clothWidth_${part}`)} kind="size" />}
      </Fragment>
    );
  }

  function figuresFor({ rollId, width, length, count }: ClothNeed) {
    const roll = rollWith(rollId);
    const short = roll && excess(length, roll.room);
    return (
      <Fragment key={`${rollId} ${width}`}>
        <Fact
          label={`From ${roll?.label ?? `cloth ${formatSize(width, system)} wide`}`}
          value={formatNeed(length, system)}
          detail={joined([countOf(count, 'panel'), count > 1 && 'before nesting'])}
        />
        {short ? (
          <Banner
            tone="warning"
            message={`${roll.label} is ${formatNeed(short, system)} short`}
            detail={`It has ${formatStock(roll.room, system)} free.${count > 1 ? ' Nesting the panels may take less.' : ''}`}
          />
        ) : null}
      </Fragment>
    );
  }

  return (
    <>
      {shown.map(fieldsFor)}
      {records.margin ? (
        <LengthField {...form.field('clothMargin')} kind="allowance" hint="Left clear along both edges" />
      ) : null}
      {needs.map(figuresFor)}
      {picking && (
        <RollPicker
          projectId={records.project.id}
          selectedId={idFor(picking)}
          onPick={({ id, width }) => form.set(`clothRoll_${picking}`, { id, width })}
          onNone={() => form.set(`clothRoll_${picking}`, null)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
});
