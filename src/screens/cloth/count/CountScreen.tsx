import { differenceBy } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Recount } from '../../../data/commands/yardage';
import type { RollToCount } from '../../../data/queries/count';
import { formatCount } from '../../../domain/lengths';
import type { Refused } from '../../../domain/outcome';
import { inShelfOrder } from '../../../domain/stocktake';
import { searchKey } from '../../../domain/text';
import { commands } from '../../../stores/commands';
import { Banner, Button, EmptyState, List, Screen, SearchField, Section, Text } from '../../../ui';
import { Filters, NoMatches } from '../../common/Filters';
import { useLeaveGuard } from '../../common/leaving';
import { ReadFailure } from '../../common/Loaded';
import { useLive, useLoft } from '../../common/loft';
import { useRunner } from '../../common/run';
import { useToday } from '../../common/useToday';
import { CountAccount } from './CountAccount';
import { CountRow } from './CountRow';
import { FigureSheet } from './FigureSheet';
import type { Mark } from './mark';
import { keepUnsaved, readUnsaved } from './unsaved';

/** Fewer rolls than this are found sooner by eye. */
const SEARCH_FROM = 12;
const NO_ROLLS: RollToCount[] = [];

/** A roll, or the name of the shelf that starts there. */
type Item = RollToCount | string;

const keyOf = (item: Item) => (typeof item === 'string' ? item : item.id);
const kindOf = (item: Item) => typeof item;

function itemsOf(shelves: ReturnType<typeof inShelfOrder<RollToCount>>, search: string): Item[] {
  const wanted = searchKey(search);
  return shelves.flatMap(({ shelf, rolls }) => {
    const found = rolls.filter((roll) => roll.searchKey.includes(wanted));
    if (!found.length || (!shelf && shelves.length === 1)) return found;
    return [shelf ? `Shelf ${shelf}` : 'No shelf', ...found];
  });
}

export const CountScreen = observer(function CountScreen() {
  const live = useLive('rollsToCount');
  const rolls = live.value ?? NO_ROLLS;
  const today = useToday();
  const { run } = useRunner();
  const { isSample } = useLoft();
  const [allMarks, setMarks] = useState(() => (isSample ? new Map<string, Mark>() : readUnsaved()));
  const [search, setSearch] = useState('');
  const [typingId, setTypingId] = useState('');
  const [refusal, setRefusal] = useState<Refused | null>(null);
  const [saved, setSaved] = useState<{ recount: Recount; before: RollToCount[] } | null>(null);
  const byId = useMemo(() => new Map(rolls.map((roll) => [roll.id, roll])), [rolls]);
  const shelves = useMemo(() => inShelfOrder(rolls), [rolls]);
  const items = useMemo(() => itemsOf(shelves, search), [shelves, search]);

  // A mark is only hidden once its roll has been recounted, so that Undo returns to the count as it was typed.
  const marks = useMemo(
    () =>
      new Map(
        [...allMarks].filter(([id, mark]) => (byId.get(id) ?? mark).countedAtEntry === mark.countedAtEntry),
      ),
    [allMarks, byId],
  );
  const isSaved = !!saved?.before.every(
    ({ id, countedAtEntry }) => byId.get(id)?.countedAtEntry !== countedAtEntry,
  );
  const unsaved = isSaved ? [] : [...marks.values()].filter(({ rollId }) => byId.has(rollId));
  useLeaveGuard(unsaved.length > 0, isSample ? undefined : () => keepUnsaved([]));
  useEffect(() => {
    if (!isSample) keepUnsaved(isSaved ? [] : marks.values());
  }, [marks, isSaved, isSample]);

  const mark = useCallback((rollId: string, counted: Mark | null) => {
    setRefusal(null);
    setSaved(null);
    setMarks((earlier) => {
      const next = new Map(earlier);
      if (counted) next.set(rollId, counted);
      else next.delete(rollId);
      return next;
    });
  }, []);
  const renderItem = useCallback(
    (item: Item) =>
      typeof item === 'string' ? (
        <Section title={item} />
      ) : (
        <CountRow roll={item} mark={marks.get(item.id)} today={today} onMark={mark} onType={setTypingId} />
      ),
    [marks, today, mark],
  );

  const counted = rolls.filter((roll) => marks.get(roll.id)?.onRecord === roll.remainingLength);

  async function save() {
    const done = await run(commands.recountRolls(unsaved), setRefusal);
    if (done)
      setSaved({
        recount: done.value,
        before: counted.filter(({ id }) => !done.value.outOfDate.includes(id)),
      });
  }

  if (saved && isSaved) {
    const left = differenceBy(rolls, saved.before, ({ id }) => id).length > 0;
    return <CountAccount recount={saved.recount} onCarryOn={left ? () => setSaved(null) : undefined} />;
  }

  const typing = byId.get(typingId);
  const typed = marks.get(typingId);
  const footer = rolls.length > 0 && (
    <>
      {refusal && <Banner tone="danger" message={refusal.message} detail={refusal.detail} />}
      <Button label="Save the count" disabled={!counted.length} onPress={save} />
    </>
  );
  const empty = search ? (
    <NoMatches what="rolls" onClear={() => setSearch('')} />
  ) : (
    <EmptyState icon="cloth" title="No rolls to count" message="Go back, and tap + to add one." />
  );
  return (
    <Screen
      title="Count stock"
      subtitle={
        rolls.length ? `${formatCount(counted.length)} of ${formatCount(rolls.length)} counted` : undefined
      }
      back
      scroll={false}
      footer={footer}
    >
      {rolls.length >= SEARCH_FROM && (
        <Filters>
          <SearchField label="Search rolls and shelves" value={search} onChange={setSearch} />
        </Filters>
      )}
      <List
        {...{ items, keyOf, kindOf, renderItem }}
        resetKey={search}
        header={
          items.length > 0 && <Text variant="detail">Tap Same, or tap a roll to type what it measures.</Text>
        }
        empty={live.failed ? <ReadFailure live={live} /> : live.value && empty}
      />
      {typing && (
        <FigureSheet
          roll={typing}
          mark={
            typed?.onRecord === typing.remainingLength && typed.length !== typed.onRecord ? typed : undefined
          }
          onMark={(figure) => mark(typing.id, figure)}
          onClose={() => setTypingId('')}
        />
      )}
    </Screen>
  );
});
