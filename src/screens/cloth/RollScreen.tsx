import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import type { ServedClaim } from '../../data/queries/lines';
import type { Entry } from '../../data/schema';
import { describeCloth } from '../../domain/cloth';
import { formatMoment } from '../../domain/days';
import { commands } from '../../stores/commands';
import { Button, Columns, Screen, Segmented, Text } from '../../ui';
import { PanelList } from '../panels/PanelList';
import { NotLoaded, PagedList } from '../common/Loaded';
import { useLive, useLoft, useWatched } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import { minus, NOTHING, plus } from '../../domain/lengths';
import { Output } from '../output';
import { useGo, type ScreenProps } from '../routes';
import { FlawSheet } from './FlawSheet';
import { HoldSheet } from './HoldSheet';
import { OffcutSheet } from './OffcutSheet';
import { RollFlaws } from './RollFlaws';
import { RollOverview } from './RollOverview';
import { RollPlans } from './RollPlans';
import { EntryLine, StatementLine } from './Statement';
import { AdjustSheet, UseSheet } from './YardageSheets';

const VIEWS = ['Statement', 'Panels cut'] as const;

type OpenSheet =
  { kind: 'tag' | 'adjust' | 'use' | 'offcut' | 'flaw' } | { kind: 'hold'; claim?: ServedClaim };

const renderEntry = (entry: Entry) => <EntryLine entry={entry} />;

export const RollScreen = observer(function RollScreen({ route }: ScreenProps<'Roll'>) {
  const { id } = route.params;
  const loft = useLoft();
  const go = useGo();
  const showMenu = useMenu();
  const { run } = useRunner();
  const [view, setView] = useState<(typeof VIEWS)[number]>('Statement');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const entries = useMemo(() => loft.listEntries(id), [loft, id]);
  const panels = useMemo(() => loft.listPanels({ cutFromRollId: id }), [loft, id]);
  // The statement is read first, so that the screen arrives whole.
  const statement = useWatched(entries.pages);
  const live = useLive('rollDetail', id);
  const roll = live.value;
  if (!roll) return <NotLoaded live={live} what="Roll" />;

  const archived = roll.archivedAt !== null;
  const close = () => setSheet(null);
  const openMenu = () =>
    showMenu(roll.label, [
      !archived && { label: 'Hold cloth', icon: 'projects', onPress: () => setSheet({ kind: 'hold' }) },
      { label: 'Keep an offcut', icon: 'cut', onPress: () => setSheet({ kind: 'offcut' }) },
      { label: 'Print a tag', icon: 'print', onPress: () => setSheet({ kind: 'tag' }) },
      !archived && { label: 'Mark a flaw', icon: TriangleAlert, onPress: () => setSheet({ kind: 'flaw' }) },
      !archived && {
        label: 'Archive roll',
        icon: Archive,
        onPress: () => run(commands.setArchived(id, true)),
      },
      {
        label: 'Delete roll',
        icon: 'delete',
        tone: 'danger',
        onPress: async () => (await run(commands.deleteRoll(id))) && go.goBack(),
      },
    ]);
  const openHold = (claim: ServedClaim) =>
    showMenu(`Hold for ${claim.projectName}`, [
      { label: 'Change the hold', onPress: () => setSheet({ kind: 'hold', claim }) },
      { label: 'Release the hold', onPress: () => run(commands.setHold(id, claim.projectId, NOTHING)) },
    ]);

  const header = (
    <>
      <RollOverview roll={roll} onHold={openHold} />
      <RollFlaws roll={roll} />
      <RollPlans rollId={id} />
      <Segmented hideLabel label="History" options={VIEWS} value={view} onChange={setView} />
    </>
  );
  const opening = () => {
    const first = statement.value?.rows.at(-1);
    const balance = first
      ? minus(first.balance, plus(first.delta, first.originalDelta))
      : roll.originalLength;
    return <StatementLine title="Opening length" notes={[formatMoment(roll.createdAt)]} balance={balance} />;
  };

  return (
    <Screen
      title={roll.label}
      subtitle={describeCloth(roll)}
      back
      scroll={false}
      actions={[
        { label: 'Edit', icon: 'edit', onPress: () => go.navigate('EditRoll', { id }) },
        { label: 'More actions', icon: 'more', onPress: openMenu },
      ]}
      footer={
        archived ? (
          <Button
            variant="secondary"
            label="Bring back to the list"
            onPress={() => run(commands.setArchived(id, false))}
          />
        ) : (
          <Columns least={110}>
            <Button variant="secondary" compact label="Use cloth" onPress={() => setSheet({ kind: 'use' })} />
            <Button compact label="Adjust yardage" onPress={() => setSheet({ kind: 'adjust' })} />
          </Columns>
        )
      }
    >
      {view === 'Statement' ? (
        <PagedList
          listing={entries}
          header={header}
          renderItem={renderEntry}
          empty={() => null}
          end={opening}
        />
      ) : (
        <PanelList
          listing={panels}
          header={header}
          empty={() => <Text color="secondary">No panels have been cut from this roll.</Text>}
        />
      )}
      {sheet?.kind === 'adjust' && <AdjustSheet roll={roll} onClose={close} />}
      {sheet?.kind === 'use' && <UseSheet roll={roll} onClose={close} />}
      {sheet?.kind === 'offcut' && <OffcutSheet roll={roll} onClose={close} />}
      {sheet?.kind === 'tag' && <Output roll={roll} onClose={close} />}
      {sheet?.kind === 'flaw' && <FlawSheet roll={roll} onClose={close} />}
      {sheet?.kind === 'hold' && (
        <HoldSheet
          rollId={id}
          project={sheet.claim && { id: sheet.claim.projectId, name: sheet.claim.projectName }}
          onClose={close}
        />
      )}
    </Screen>
  );
});
