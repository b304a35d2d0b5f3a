import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { PanelDetail } from '../../data/queries/panels';
import { describeMismatch } from '../../domain/assemblies';
import {
  areaWithAllowance,
  describeSize,
  describeTooWide,
  fitsAcross,
  SPLIT,
  TOO_WIDE,
} from '../../domain/calculators';
import { formatMoment } from '../../domain/days';
import { formatAllowance, formatArea, formatSize } from '../../domain/lengths';
import { ADVANCE, REVERT } from '../../domain/moves';
import { clothArea, trueArea } from '../../domain/shares';
import { commands } from '../../stores/commands';
import {
  Banner,
  Button,
  Card,
  Columns,
  Fact,
  Inline,
  memoControl,
  Row,
  Rows,
  Screen,
  StatusChip,
  Text,
  useUnits,
} from '../../ui';
import { Swatch } from '../../ui/drawings/Swatch';
import { OffcutSheet } from '../cloth/OffcutSheet';
import { NotLoaded } from '../common/Loaded';
import { loadOnDemand } from '../common/loadOnDemand';
import { useLive } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import { Output } from '../output';
import { useGo, type ScreenProps } from '../routes';
import { useMovePanels } from './moves';

// It brings clipper2 with it.
const PatternFacts = loadOnDemand('PatternFacts', () => import('./PatternFacts'));

/** An edit draws again only the links that it changed. */
const Link = memoControl(Row);

function Facts({ panel }: { panel: PanelDetail }) {
  const { system } = useUnits();
  const { cutLength, batchSize, cutAt, sewnAt, notes } = panel;
  const shared = panel.pieceState === 'cut' ? 'as part of its plan' : `one of ${batchSize} cut together`;
  const together = batchSize && batchSize > 1 ? shared : undefined;
  const isPattern = panel.shape?.kind === 'pattern';
  return (
    <Card style={{ gap: 6 }}>
      <Inline spread>
        <Text variant="heading">{describeSize(panel, system)}</Text>
        {!panel.inQuote && <StatusChip status={panel.status} />}
      </Inline>
      <PatternFacts panel={panel} />
      {!isPattern && <Fact label="Seam allowance" value={formatAllowance(panel.seamAllowance, system)} />}
      <Fact
        label="Area with allowance"
        value={formatArea((isPattern ? clothArea : areaWithAllowance)(panel), system)}
      />
      {panel.shape && <Fact label="Finished area" value={formatArea(trueArea(panel), system)} />}
      {panel.freeToTurn && <Fact label="Grain" value="Free to turn 90°" />}
      {cutLength !== null && (
        <Fact label="Cloth used" value={formatSize(cutLength, system)} detail={together} />
      )}
      {cutAt && <Fact label="Cut on" value={formatMoment(cutAt)} />}
      {sewnAt && <Fact label="Sewn on" value={formatMoment(sewnAt)} />}
      {notes && <Text>{notes}</Text>}
    </Card>
  );
}

export const PanelScreen = observer(function PanelScreen({ route }: ScreenProps<'Panel'>) {
  const { id } = route.params;
  const go = useGo();
  const { system } = useUnits();
  const { run } = useRunner();
  const showMenu = useMenu();
  const movePanels = useMovePanels();
  const [keepingOffcut, setKeepingOffcut] = useState(false);
  const [plotting, setPlotting] = useState(false);
  const live = useLive('panelDetail', id);
  const panel = live.value;
  if (!panel) return <NotLoaded live={live} what="Panel" />;

  const {
    status,
    projectId,
    rollId,
    rollLabel,
    rollWidth,
    batchId,
    planId,
    assemblyId,
    assemblyName,
    remake,
  } = panel;
  const [advance, revert] = [ADVANCE[status], REVERT[status]];
  const openMenu = () =>
    showMenu(panel.code, [
      { label: 'Duplicate panel', icon: 'copy', onPress: () => go.navigate('NewPanel', { copyOf: id }) },
      status !== 'Marked' && {
        label: 'Recut a spoiled panel',
        icon: 'undo',
        onPress: () => run(commands.recutPanels([id])),
      },
      !!rollId &&
        !!batchId && { label: 'Keep an offcut', icon: 'cloth', onPress: () => setKeepingOffcut(true) },
      { label: 'Plot or label', icon: 'export', onPress: () => setPlotting(true) },
      {
        label: 'Delete panel',
        icon: 'delete',
        tone: 'danger',
        onPress: async () => (await run(commands.deletePanels([id]))) && go.goBack(),
      },
    ]);

  return (
    <Screen
      title={panel.code}
      back
      typing={false}
      actions={[
        { label: 'Edit', icon: 'edit', onPress: () => go.navigate('EditPanel', { id }) },
        { label: 'More actions', icon: 'more', onPress: openMenu },
      ]}
      footer={
        !panel.inQuote && (
          <Columns least={130}>
            {revert && (
              <Button variant="secondary" label={revert.label} onPress={() => movePanels([id], revert)} />
            )}
            {advance && <Button label={advance.label} onPress={() => movePanels([id], advance)} />}
          </Columns>
        )
      }
    >
      {rollLabel &&
        rollWidth !== null &&
        !(status !== 'Marked' && panel.freeToTurn) &&
        !fitsAcross(panel, rollWidth) && (
          <Banner
            tone="warning"
            message={TOO_WIDE}
            action={
              status === 'Marked'
                ? { label: SPLIT, onPress: () => go.navigate('SplitPanel', { id }) }
                : undefined
            }
            detail={describeTooWide(
              [panel],
              ({ code }) => code,
              { label: rollLabel, width: rollWidth },
              system,
            )}
          />
        )}
      {remake && (
        <Banner
          tone="warning"
          message={`It no longer matches ${assemblyName}`}
          detail={describeMismatch(panel, remake, system)}
          action={
            remake.as
              ? { label: 'Recut to the new pattern', onPress: () => run(commands.recutPanels([id])) }
              : undefined
          }
        />
      )}
      <Rows>
        <Facts panel={panel} />
        {assemblyId && assemblyName && (
          <Link
            title={assemblyName}
            subtitle="Change its measurements"
            chevron
            onPress={() => go.navigate('EditAssembly', { id: assemblyId })}
          />
        )}
        <Link
          title={panel.projectName}
          subtitle={panel.inQuote ? 'Quote' : 'Project'}
          chevron
          onPress={() => go.navigate('Project', { id: projectId }, { pop: true })}
        />
        {rollId && rollLabel ? (
          <Link
            title={rollLabel}
            subtitle="Roll"
            leading={panel.rollColor && <Swatch color={panel.rollColor} size={28} />}
            chevron
            onPress={() => go.push('Roll', { id: rollId })}
          />
        ) : (
          !panel.inQuote && (
            <Link
              title="No roll"
              subtitle={
                panel.cutLength === null ? 'Cutting it takes nothing from stock' : 'Its roll was deleted'
              }
            />
          )
        )}
        {planId && (
          <Link
            title="Cut plan"
            subtitle={
              panel.pieceState === 'cut'
                ? `Cut as piece ${panel.pieceNumber}`
                : panel.planStale
                  ? 'Out of date'
                  : 'Cut it with the plan to save cloth'
            }
            chevron
            onPress={() => go.push('Plan', { id: planId })}
          />
        )}
      </Rows>
      {keepingOffcut && rollId && rollLabel && (
        <OffcutSheet
          roll={{ id: rollId, label: rollLabel }}
          batchId={batchId}
          onClose={() => setKeepingOffcut(false)}
        />
      )}
      {plotting && <Output panel={panel} onClose={() => setPlotting(false)} />}
    </Screen>
  );
});
