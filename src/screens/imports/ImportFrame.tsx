import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { formatCount } from '../../domain/lengths';
import type { Refused } from '../../domain/outcome';
import { countOf } from '../../domain/text';
import { type Refusal, UnknownEncoding } from '../../files/input';
import type { BadRow } from '../../files/sheets/rows';
import { ENCODINGS } from '../../files/sheets/encodings';
import type { Command } from '../../stores/commands';
import {
  Banner,
  Button,
  Columns,
  EmptyState,
  Icon,
  ProgressBar,
  Row,
  Screen,
  Section,
  Text,
  useRoomBeside,
} from '../../ui';
import { useLeaveGuard } from '../common/leaving';
import { useRunner } from '../common/run';
import type { Intake } from './intake';
import { Preview } from './Preview';
import { PasteSheet, Source } from './Source';
import type { Reading } from './useReading';

interface ImportFrameProps<Item> {
  title: string;
  subtitle?: string;
  noun: 'panel' | 'roll';
  /** Shown until there is something to preview. */
  guide: ReactNode;
  intake: Intake;
  reading: Reading<{ badRows: BadRow[]; notices: string[] }>;
  /** The questions above the rows. */
  children: ReactNode;
  /** What must be done first, as the label of the button that adds. */
  waitsFor?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** How many of the items will be taken. */
  count: number;
  /** In place of `Add 3 rolls`. */
  label?: string;
  add: () => Command<unknown>;
  onAdded: () => void;
}

type Line<Item> = { key: string } & ({ heading: string } | { bad: BadRow } | { item: Item });

const keyOf = ({ key }: { key: string }) => key;
const typeOf = (line: Line<unknown>) => ('item' in line ? 'item' : 'bad' in line ? 'bad' : 'heading');

function linesOf<Item>(badRows: readonly BadRow[], items: readonly Item[], noun: string): Line<Item>[] {
  return [
    ...(badRows.length > 0 ? [{ key: 'bad', heading: countOf(badRows.length, 'bad row') }] : []),
    ...badRows.map((bad) => ({ key: `bad ${bad.number}`, bad })),
    ...(items.length > 0 ? [{ key: 'good', heading: countOf(items.length, noun) }] : []),
    ...items.map((item, index) => ({ key: String(index), item })),
  ];
}

const BadRowItem = ({ number, text, cause }: BadRow) => (
  <Row title={`Row ${formatCount(number)}`} subtitle={text} leading={<Icon icon="danger" color="danger" />}>
    <Text variant="label" color="danger">
      {cause}
    </Text>
  </Row>
);

/** The cause stands out, and the remedy follows. */
function RefusalBanner({ refusal }: { refusal: Refusal }) {
  const [, cause = refusal.message, remedy] = /^(.+?)\. (.*)$/s.exec(refusal.message) ?? [];
  return (
    <Banner
      tone={refusal instanceof UnknownEncoding ? 'warning' : 'danger'}
      message={cause}
      detail={remedy}
    />
  );
}

/** What both imports share: taking the input, the preview, and the one write at the end. */
export function ImportFrame<Item>(props: ImportFrameProps<Item>) {
  const { title, subtitle, noun, guide, intake, reading, children, waitsFor, items, renderItem, count } =
    props;
  const beside = useRoomBeside();
  const navigation = useNavigation();
  const { run } = useRunner();
  const [cells, setCells] = useState('');
  const [pasting, setPasting] = useState(false);
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<Refused | null>(null);
  const accepted = useRef(false);
  const leave = useLeaveGuard(cells.trim() !== '');
  const { badRows, notices = [] } = reading.value ?? {};
  const lines = useMemo(() => linesOf(badRows ?? [], items, noun), [badRows, items, noun]);

  async function accept() {
    if (accepted.current) return;
    accepted.current = true;
    setSaving(true);
    setProblem(null);
    const done = await run(props.add(), setProblem);
    // A long write may end after the person has gone elsewhere.
    if (done && navigation.isFocused()) return leave(props.onAdded);
    accepted.current = false;
    setSaving(false);
  }

  const refusal = intake.refusal ?? reading.refusal;
  const parsing = intake.busy || (reading.busy && !reading.value && !refusal);
  const previewing = intake.given && !parsing && !intake.refusal;
  const [{ name: usual }] = ENCODINGS;
  const offersEncoding = intake.refusal instanceof UnknownEncoding && !intake.input.encoding;

  const choosing = offersEncoding ? (
    <Button label={`Read as ${usual}`} onPress={() => intake.setEncoding(usual)} />
  ) : (
    <Columns least={130}>
      <Button variant="secondary" label="Paste cells" onPress={() => setPasting(true)} />
      <Button label="Choose a file" onPress={intake.chooseFile} />
    </Columns>
  );
  // Opening a file takes about as long as reading its rows.
  const share = intake.busy ? (intake.share ?? 0) / 2 : (1 + (reading.share ?? 0)) / 2;
  const cancelling = (
    <Button variant="secondary" label="Cancel" name="Cancel the reading" onPress={intake.clear} />
  );
  const accepting = (
    <>
      {reading.share !== undefined && <ProgressBar value={reading.share} label="Reading" color="accent" />}
      {problem && <Banner tone="danger" message={problem.message} detail={problem.detail} />}
      {count > 0 && !waitsFor && badRows?.length ? (
        <Text variant="label" color="danger" fixed center>
          {`${countOf(badRows.length, 'bad row')} will be left out`}
        </Text>
      ) : null}
      <Button
        variant={waitsFor || count === 0 ? 'secondary' : 'add'}
        label={
          waitsFor ?? (count > 0 ? (props.label ?? `Add ${countOf(count, noun)}`) : `No ${noun}s to add`)
        }
        disabled={!!waitsFor || count === 0}
        busy={saving || reading.busy}
        onPress={accept}
      />
    </>
  );

  const header = (
    <>
      {intake.turnedAway && <RefusalBanner refusal={intake.turnedAway} />}
      {intake.refusal && <RefusalBanner refusal={intake.refusal} />}
      <Source intake={intake} onEdit={() => setPasting(true)} />
    </>
  );

  function renderLine(line: Line<Item>) {
    if ('item' in line) return renderItem(line.item);
    return 'bad' in line ? <BadRowItem {...line.bad} /> : <Section title={line.heading} />;
  }

  return (
    <Screen
      {...{ title, subtitle }}
      back
      wide={previewing && beside}
      scroll={!previewing}
      footer={parsing ? cancelling : previewing && !reading.refusal ? accepting : choosing}
    >
      {parsing ? (
        <EmptyState icon="file" title="Reading…">
          <ProgressBar value={share} label="Reading" color="accent" />
        </EmptyState>
      ) : previewing ? (
        <Preview items={lines} keyOf={keyOf} kindOf={typeOf} renderItem={renderLine} beside={beside}>
          {header}
          {children}
          {/* Beneath the questions, so that a wrong answer does not move them. */}
          {reading.refusal && <RefusalBanner refusal={reading.refusal} />}
          {notices.length > 0 && (
            <Banner message={`${countOf(notices.length, 'thing')} to check`} detail={notices.join('\n')} />
          )}
        </Preview>
      ) : (
        <>
          {header}
          {!offersEncoding && guide}
        </>
      )}
      {pasting && (
        <PasteSheet
          text={cells}
          onChange={setCells}
          onClose={() => setPasting(false)}
          onPreview={() => {
            setPasting(false);
            intake.paste(cells);
          }}
        />
      )}
    </Screen>
  );
}
