import { useState } from 'react';
import { nameSome, tidyLine } from '../../domain/text';
import type { Column, ColumnChoices, FieldRule } from '../../files/sheets/columns';
import type { Layout } from '../../files/sheets/table';
import { Banner, ChoiceChips, More, Row, Rows, Segmented, Sheet, Text } from '../../ui';
import { unitsFor } from './UnitQuestions';

interface ColumnsProps<Field extends string> {
  layout: Layout<Field>;
  choices: ColumnChoices<Field>;
  onChange: (choices: ColumnChoices<Field>) => void;
}

const NOT_USED = { value: '', label: 'Not used' } as const;

/** `4 · 2 · 12 …`, from the top of the column. */
const samplesOf = ({ values }: Column<string>) =>
  values.length === 0
    ? 'Empty'
    : values
        .slice(0, 3)
        .map((value) => tidyLine(value.slice(0, 24)))
        .join(' · ') + (values.length > 3 ? ' …' : '');

const titleOf = <Field extends string>({ rules }: Layout<Field>, { field }: Column<Field>) =>
  field ? rules[field].title : NOT_USED.label;

/** `Name as Code, Width, Length`, and then those that are not used. */
function summaryOf<Field extends string>(layout: Layout<Field>): string {
  const used = layout.columns.filter(({ field, isPart }) => field && !isPart);
  const unused = layout.columns.filter(({ field, doubt }) => !field && !doubt).map(({ text }) => text);
  const taken = used.map((column) => {
    const title = titleOf(layout, column);
    return column.text.toLowerCase().startsWith(title.toLowerCase())
      ? column.text
      : `${column.text} as ${title}`;
  });
  return [taken.join(', '), unused.length > 0 && `Not used: ${nameSome(unused, 6)}`]
    .filter(Boolean)
    .join('\n');
}

/** The choices once `column` is taken for `field`, which any other column then gives up unless it is a sum. */
function taking<Field extends string>(
  { rules }: Layout<Field>,
  choices: ColumnChoices<Field>,
  { key }: Column<Field>,
  field: Field | '',
): ColumnChoices<Field> {
  const others = Object.entries(choices).filter(
    ([, choice]) => !field || rules[field].isSum || choice?.field !== field,
  );
  return { ...Object.fromEntries(others), [key]: { field: field || null } };
}

function ColumnSheet<Field extends string>(
  props: ColumnsProps<Field> & { column: Column<Field>; onClose: () => void },
) {
  const { layout, choices, column, onChange, onClose } = props;
  const { field, key, measure } = column;
  const kind = field && layout.rules[field].kind;
  const offered = (Object.entries(layout.rules) as [Field, FieldRule][])
    .filter(([each, { isOurs }]) => !isOurs || each === field)
    .map(([value, { title }]) => ({ value, label: title }));
  return (
    <Sheet title={column.text} onClose={onClose}>
      <Text color="secondary">{samplesOf(column)}</Text>
      {kind && (
        <Segmented
          label="Unit of its plain numbers"
          options={unitsFor(kind)}
          value={measure?.unit && !measure.square ? measure.unit : null}
          onChange={(unit) => {
            onClose();
            onChange({ ...choices, [key]: { field, unit } });
          }}
        />
      )}
      <ChoiceChips<Field | ''>
        label="Take it for"
        options={[NOT_USED, ...offered]}
        value={field ?? ''}
        onChange={(chosen) => {
          onClose();
          onChange(taking(layout, choices, column, chosen));
        }}
      />
    </Sheet>
  );
}

/** One question for each column that could change what the list means. None is answered in advance. */
export const Doubts = <Field extends string>({ layout, choices, onChange }: ColumnsProps<Field>) =>
  layout.columns.map(
    (column) =>
      column.doubt && (
        <ChoiceChips<Field | ''>
          key={column.key}
          label={`What is “${column.text}”?`}
          hint={[
            `It holds ${samplesOf(column)}`,
            ...column.doubt.flatMap((field) => layout.rules[field].effect ?? []),
          ].join('\n')}
          options={[...column.doubt.map((value) => ({ value, label: layout.rules[value].title })), NOT_USED]}
          value={choices[column.key] ? (column.field ?? '') : null}
          onChange={(chosen) => onChange(taking(layout, choices, column, chosen))}
        />
      ),
  );

/** What each column was taken for, folded to a line or two unless a needed one is missing. */
export function ColumnList<Field extends string>(props: ColumnsProps<Field>) {
  const { layout } = props;
  const [key, setKey] = useState<string>();
  const editing = layout.columns.find((column) => column.key === key);
  const missing = layout.missing.map((field) => layout.rules[field].title);
  return (
    <>
      {missing.length > 0 && (
        <Banner
          tone="warning"
          message={`Which ${missing.length > 1 ? 'columns are' : 'column is'} ${nameSome(missing)}?`}
          detail="Tap a column to say what it holds."
        />
      )}
      <More label="Columns" hint={summaryOf(layout)} forceOpen={missing.length > 0}>
        <Rows>
          {layout.columns.map((column) => (
            <Row
              key={column.key}
              title={column.text}
              subtitle={samplesOf(column)}
              badge={
                <Text variant="label" color={column.field ? 'accent' : 'secondary'}>
                  {titleOf(layout, column)}
                </Text>
              }
              chevron
              onPress={() => setKey(column.key)}
            />
          ))}
        </Rows>
      </More>
      {editing && <ColumnSheet {...props} column={editing} onClose={() => setKey(undefined)} />}
    </>
  );
}
