import { formatAllowance, formatSize, nm } from '../../../domain/lengths';
import { joined } from '../../../domain/text';
import type { FlatInputs } from '../../../patterns/flat';
import { Button, Columns, Row, Section, Segmented, Sheet, Text, useUnits } from '../../../ui';
import { CurveFields } from '../curve';
import type { FieldsProps } from '../maker';
import { edgesListed, type ListedEdge, type Values } from './values';

const FINISH_NAMES = { seam: 'Seam', hem: 'Hem', raw: 'Raw' };
const FINISHES = (['seam', 'hem', 'raw'] as const).map((value) => ({ value, label: FINISH_NAMES[value] }));

/** A button for each edge. It opens the same sheet as a tap on that edge in the drawing. */
export function EdgeFields({ form, start, inputs, edge, chooseEdge }: FieldsProps<FlatInputs, Values>) {
  const { system } = useUnits();
  const { values } = form;
  const edges = edgesListed(values, start);
  const chosen = edges.find(({ name }) => name === edge);
  const close = () => chooseEdge(null);

  function rowOf({ number, name }: ListedEdge) {
    const [finish, bend, error] = [
      values[`finish${number}`],
      values[`bend${number}`],
      form.errorOf(`depth${number}`),
    ];
    const allowance =
      finish !== 'raw' &&
      inputs &&
      formatAllowance(finish === 'hem' ? inputs.hem : inputs.seamAllowance, system);
    const curve = inputs?.edges[number]?.curve;
    const depth = curve ? ` ${formatSize(nm(Math.abs(curve)), system)}` : '';
    const words = joined([
      FINISH_NAMES[finish] + (allowance ? ` ${allowance}` : ''),
      bend !== 'Straight' && bend + depth,
    ]);
    return (
      <Row key={name} title={name} subtitle={words} chevron onPress={() => chooseEdge(name)}>
        {error ? (
          <Text variant="detail" color="danger">
            {error}
          </Text>
        ) : null}
      </Row>
    );
  }

  function sheetOf({ number, name, straight }: ListedEdge) {
    const finish = values[`finish${number}`];
    const differs = edges.some((each) => values[`finish${each.number}`] !== finish);
    function finishAll() {
      for (const each of edges) form.set(`finish${each.number}`, finish);
    }
    return (
      <Sheet
        title={edges.length > 1 ? `Edge ${name}` : name}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <Segmented {...form.field(`finish${number}`)} options={FINISHES} />
        {differs && (
          <Button variant="secondary" label={`${FINISH_NAMES[finish]} on every edge`} onPress={finishAll} />
        )}
        {straight && <CurveFields bend={form.field(`bend${number}`)} depth={form.field(`depth${number}`)} />}
      </Sheet>
    );
  }

  return (
    <>
      <Section title="Edges" detail="Or tap one in the drawing" />
      <Columns>{edges.map(rowOf)}</Columns>
      {chosen && sheetOf(chosen)}
    </>
  );
}
