import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import type { ServedClaim } from '../../data/queries/lines';
import type { StatementLine } from '../../data/queries/statement';
import { NOTHING } from '../../domain/lengths';
import { commands } from '../../stores/commands';
import { Button, Columns, Screen } from '../../ui';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft, useWatched } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import { Output } from '../output';
import { useGo, type ScreenProps } from '../routes';
import { FlawSheet } from './FlawSheet';
import { HoldSheet } from './HoldSheet';
import { OffcutSheet } from './OffcutSheet';
import { RollBody } from './RollBody';
import { EntriesSheet } from './Statement';
import { AdjustSheet, UseSheet } from './YardageSheets';

type OpenSheet =
  | { kind: 'tag' | 'adjust' | 'use' | 'offcut' | 'flaw' }
  | { kind: 'hold'; claim?: ServedClaim }
  | { kind: 'entries'; line: StatementLine };

export const RollScreen = observer(function RollScreen({ route }: ScreenProps<'Roll'>) {
  const { id } = route.params;
  const loft = useLoft();
  const go = useGo();
  const showMenu = useMenu();
  const { run } = useRunner();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // These are asked for with the roll, so that the screen arrives whole.
  const statement = useMemo(() => loft.listEntries(id), [loft, id]);
  useWatched(statement.pages);
  const plans = useLive('rollPlans', id).value;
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

  return (
    <Screen
      title={roll.label}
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
      <RollBody
        {...{ roll, plans, statement }}
        onHold={openHold}
        onOpenLine={(line) => setSheet({ kind: 'entries', line })}
      />
      {sheet?.kind === 'entries' && <EntriesSheet line={sheet.line} onClose={close} />}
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
