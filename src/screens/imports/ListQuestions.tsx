import type { ReactNode } from 'react';
import type { LengthKind } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { type OpenedList, sheetOf } from '../../files/sheets/open';
import { type ListChoices, type ListReading, NO_CHOICES } from '../../files/sheets/rows';
import { Button, Toggle } from '../../ui';
import { ColumnList, Doubts } from './ColumnQuestions';
import { PickOne } from './PickOne';
import { UnitQuestions } from './UnitQuestions';

type AnyReading<Field extends string> = Pick<ListReading<Field, unknown>, 'layout' | 'bareNumbers'>;

/** The first question that has to be answered, as the label of the button that waits for it. */
export function openQuestion<Field extends string>(
  reading: AnyReading<Field> | undefined,
  { units }: ListChoices<Field>,
) {
  if (!reading) return undefined;
  if (reading.layout.missing.length > 0) return 'Choose the columns first';
  if (reading.layout.open.length > 0) return 'Answer the question first';
  return [...reading.bareNumbers.keys()].some((kind) => !units[kind]) ? 'Choose the unit first' : undefined;
}

interface ListQuestionsProps<Field extends string> {
  list: OpenedList;
  reading: AnyReading<Field> | undefined;
  choices: ListChoices<Field>;
  choose: (change: Partial<ListChoices<Field>>) => void;
  /** Chooses a sheet, and forgets what was said of the last one. */
  onSheet: (sheet: string) => void;
  unitLabels: Partial<Record<LengthKind, string>>;
  /** The questions of this kind of list. */
  children: ReactNode;
}

/** What is asked of any list. A plain one shows only the line that says how its columns were taken. */
export function ListQuestions<Field extends string>(props: ListQuestionsProps<Field>) {
  const { list, reading, choices, choose, onSheet, unitLabels, children } = props;
  const { name } = sheetOf(list, choices.sheet);
  const columns = reading && {
    layout: reading.layout,
    choices: choices.columns,
    onChange: (chosen: typeof choices.columns) => choose({ columns: chosen }),
  };
  const hiddenRows = reading?.layout.hiddenRows ?? 0;
  return (
    <>
      {list.sheets.length > 1 && (
        <PickOne
          label="Sheet"
          title="Sheets in the workbook"
          hint={
            list.likely.length > 1
              ? `${list.likely.length} sheets hold lists. One is imported at a time.`
              : undefined
          }
          options={list.sheets.map((sheet) => ({
            value: sheet.name,
            title: sheet.name,
            subtitle: `${countOf(sheet.lines.length, 'row')}${sheet.hidden ? ' · Hidden' : ''}`,
          }))}
          shown={name}
          value={name}
          onChange={(sheet) => sheet !== name && onSheet(sheet)}
        />
      )}
      {columns && <Doubts {...columns} />}
      {!reading && Object.keys(choices.columns).length > 0 && (
        <Button
          variant="secondary"
          label="Reset the columns"
          onPress={() => choose({ columns: NO_CHOICES.columns })}
        />
      )}
      <UnitQuestions
        bareNumbers={reading?.bareNumbers}
        labels={unitLabels}
        units={choices.units}
        onChange={(units) => choose({ units })}
      />
      {columns && <ColumnList {...columns} />}
      {hiddenRows > 0 && (
        <Toggle
          label={`Also take ${countOf(hiddenRows, 'hidden row')}`}
          hint="The spreadsheet hides them, or filters them out."
          value={choices.takeHiddenRows}
          onChange={(takeHiddenRows) => choose({ takeHiddenRows })}
        />
      )}
      {children}
    </>
  );
}
