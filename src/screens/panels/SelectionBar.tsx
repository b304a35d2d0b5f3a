import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import type { PanelFilter } from '../../data/queries/panels';
import { formatCount } from '../../domain/lengths';
import { MOVES, type Move } from '../../domain/moves';
import type { PanelSize } from '../../domain/records';
import { countOf } from '../../domain/text';
import { commands } from '../../stores/commands';
import type { Selection } from '../../stores/selection';
import { Button, Inline, Text } from '../../ui';
import { useLive, useLoft } from '../common/loft';
import { useMenu } from '../common/menu';
import { RollPicker } from '../common/RollPicker';
import { useRunner } from '../common/run';
import { useGo } from '../routes';
import { CutTogetherSheet } from './CutTogetherSheet';
import { useMovePanels } from './moves';

type OpenSheet = { kind: 'cut' } | { kind: 'assign'; widest?: PanelSize };

/** What can be done with the ticked panels. Each move applies to those that can make it. */
export const SelectionBar = observer(function SelectionBar(props: {
  selection: Selection;
  filter: PanelFilter;
}) {
  const { selection, filter } = props;
  const loft = useLoft();
  const go = useGo();
  const navigation = useNavigation();
  const showMenu = useMenu();
  const movePanels = useMovePanels();
  const { run } = useRunner();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { ids } = selection;
  const inQuote = useLive('projectById', filter.projectId ?? '').value?.isQuote;
  // A quote's panels take no roll and make no move.
  const marked = inQuote ? [] : selection.withStatus('Marked');

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => (selection.stop(), true));
    const stopWatching = navigation.addListener('blur', selection.stop);
    return () => {
      back.remove();
      stopWatching();
    };
  }, [navigation, selection]);

  useEffect(() => loft.keepCurrent(selection), [loft, selection]);

  const finish = (done: unknown) => done && selection.stop();

  function moveAction(move: Move) {
    const movable = selection.withStatus(move.from);
    if (inQuote || !movable.length) return false;
    const together = move.from === 'Marked' && movable.length > 1;
    return {
      label: `${move.label} (${formatCount(movable.length)})`,
      onPress: async () => (together ? setSheet({ kind: 'cut' }) : finish(await movePanels(movable, move))),
    };
  }

  const assign = async (rollId: string | null) => finish(await run(commands.assignRoll(marked, rollId)));
  const [main, ...otherMoves] = MOVES.map(moveAction).filter((action) => action !== false);
  const remove = async () => finish(await run(commands.deletePanels(ids)));
  const openMenu = () =>
    showMenu(countOf(ids.length, 'panel'), [
      ...otherMoves,
      marked.length > 0 && {
        label: `Assign a roll (${formatCount(marked.length)})`,
        icon: 'cloth',
        onPress: async () =>
          setSheet({ kind: 'assign', widest: (await loft.read('widestPanel', marked)) ?? undefined }),
      },
      marked.length > 0 && {
        label: 'Plan the cut',
        icon: 'cut',
        onPress: () => go.navigate('NewPlan', { panelIds: marked.join() }),
      },
      { label: 'Delete', icon: 'delete', tone: 'danger', onPress: remove },
    ]);

  return (
    <>
      <Inline spread>
        <Text variant="strong" aria-live="polite">{`${formatCount(ids.length)} selected`}</Text>
        <Inline>
          <Button
            variant="quiet"
            compact
            label="Select all"
            onPress={async () => selection.choose(await loft.read('everyPanel', filter))}
          />
          <Button variant="quiet" compact label="Done" onPress={selection.stop} />
        </Inline>
      </Inline>
      {main && (
        <Inline>
          <Button variant="secondary" label="More" onPress={openMenu} />
          <Button {...main} style={{ flexGrow: 1 }} />
        </Inline>
      )}
      {inQuote && ids.length > 0 && <Button variant="danger" label="Delete" onPress={remove} />}
      {sheet?.kind === 'cut' && (
        <CutTogetherSheet panelIds={marked} onCut={selection.stop} onClose={() => setSheet(null)} />
      )}
      {sheet?.kind === 'assign' && (
        <RollPicker
          panel={sheet.widest}
          several={marked.length > 1}
          projectId={filter.projectId}
          onPick={({ id }) => assign(id)}
          onNone={() => assign(null)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
});
