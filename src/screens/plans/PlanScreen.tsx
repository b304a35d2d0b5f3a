import { uniq } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PlanDetail } from '../../data/queries/plans';
import { describeRoll } from '../../domain/cloth';
import { codesOf } from '../../domain/codes';
import { formatMoment } from '../../domain/days';
import { formatNeed, formatSize, formatStock, excess, NOTHING, type UnitSystem } from '../../domain/lengths';
import { describeOptions } from '../../domain/plans/options';
import { isOpen } from '../../domain/plans/pieces';
import { countOf, nameSome } from '../../domain/text';
import { commands } from '../../stores/commands';
import { SavedPlan } from '../../stores/plans/savedPlan';
import {
  Banner,
  Button,
  Columns,
  IconButton,
  Inline,
  Row,
  Screen,
  SPACE,
  Text,
  useTheme,
  useToast,
  useUnits,
} from '../../ui';
import { CutViewer } from '../../ui/drawings/CutViewer';
import { Swatch } from '../../ui/drawings/Swatch';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import { Output } from '../output';
import { useGo, type ScreenProps } from '../routes';
import { CutPlanSheet } from './CutPlanSheet';
import { OffcutOffer } from './OffcutOffer';
import { PieceList } from './PieceList';
import { PlanFigures, useDiagramHeight } from './PlanFigures';

const SHARE = { flex: 1, paddingHorizontal: SPACE.xs };

function whyStale(
  { roll, rollWidth, oneWay, pieces, pieceCount, staleNote }: PlanDetail,
  system: UnitSystem,
): string {
  const changed = pieces.filter((piece) => piece.changed).map(codesOf(pieces));
  const gone = pieceCount - pieces.length;
  const causes = [
    staleNote,
    roll.width !== rollWidth && `${roll.label} is now ${formatSize(roll.width, system)} wide.`,
    roll.oneWay !== oneWay && `${roll.label} is ${roll.oneWay ? 'now' : 'no longer'} one-way.`,
    changed.length > 0 && `${nameSome(changed)} changed.`,
    gone > 0 && `${countOf(gone, 'panel has', 'panels have')} left the plan.`,
  ].filter(Boolean);
  return `${causes.join(' ') || 'Its panels or roll changed.'} It cannot be cut until it is planned again.`;
}

function progressOf({ state, pieces, pieceCount, length, charged }: PlanDetail, system: UnitSystem): string {
  const count = `${pieces.filter((piece) => piece.state === 'cut').length} of ${pieceCount} cut`;
  const taken = charged === length && state === 'cut' ? '' : `: ${formatNeed(charged, system)} taken`;
  return `${state === 'cut' ? 'All cut' : count}${state === 'dropped' ? ', then dropped' : ''}${taken}`;
}

const Plan = observer(function Plan({ plan }: { plan: PlanDetail }) {
  const { id, roll, stale, pieces } = plan;
  const [go, toast, showMenu, { run }] = [useGo(), useToast(), useMenu(), useRunner()];
  const { system } = useUnits();
  const { colors } = useTheme();
  const short = stale ? NOTHING : excess(plan.toTake, roll.room);
  const height = useDiagramHeight(stale ? 40 : short ? 90 : plan.state === 'waiting' ? 0 : 60);
  const [cutting, setCutting] = useState(false);
  const [plotting, setPlotting] = useState(false);
  const loft = useLoft();
  const [printing, setPrinting] = useState(false);
  const saved = useMemo(() => new SavedPlan(plan, system), [plan, system]);
  useEffect(() => saved.draw(), [saved]);
  const { diagram } = saved;
  const unspoiled = useMemo(
    () => diagram && { ...diagram, pieces: diagram.pieces.filter(({ isSpoiled }) => !isSpoiled) },
    [diagram],
  );

  async function print() {
    setPrinting(true);
    await saved.print(loft).catch(() => toast.show({ message: "Couldn't print, try again", tone: 'danger' }));
    setPrinting(false);
  }

  const canPlan = pieces.some((piece) => piece.status === 'Marked');
  const again = { label: 'Plan again', onPress: () => go.replace('NewPlan', { planId: id }) };
  const remove = {
    label: plan.state === 'started' ? 'Drop the rest' : 'Delete plan',
    onPress: () => void run(commands.deletePlan(id)).then((done) => done && go.goBack()),
  };
  const openMenu = () =>
    void showMenu('Cut plan', [
      { label: 'Plot or label', icon: 'export', onPress: () => setPlotting(true) },
      isOpen(plan) && canPlan && { ...again, icon: 'cut' },
      isOpen(plan) && { ...remove, icon: 'delete', tone: 'danger' },
    ]);

  const printer = { label: 'Print', icon: 'print', onPress: print } as const;
  const started = plan.state === 'started';
  const footer = !isOpen(plan) ? (
    <Button variant="secondary" {...printer} busy={printing} disabled={!diagram} />
  ) : stale ? (
    <Columns least={110}>
      <Button variant="danger" {...remove} />
      {canPlan && <Button {...again} />}
    </Columns>
  ) : (
    <Inline>
      <IconButton outlined {...printer} disabled={!diagram || printing} />
      <Button
        variant="secondary"
        label={started ? 'Cut the rest' : 'Cut these'}
        onPress={() => setCutting(true)}
        style={SHARE}
      />
      <Button
        label={started ? 'Go on cutting' : 'Start cutting'}
        onPress={() => go.navigate('Cutting', { id })}
        style={SHARE}
      />
    </Inline>
  );

  const jobs = nameSome(uniq(pieces.map((piece) => piece.projectName)), 2);
  const facts = [
    ...describeOptions(plan, plan.oneWay, system),
    `Planned ${formatMoment(plan.createdAt)} for ${jobs}`,
  ];
  return (
    <Screen
      // Back to the top when it goes out of date, since the reason is shown there.
      key={String(stale)}
      title="Cut plan"
      subtitle={`${countOf(plan.pieceCount, 'panel')} from ${roll.label}`}
      back
      wide
      actions={stale ? [] : [{ label: 'More actions', icon: 'more', onPress: openMenu }]}
      footer={footer}
    >
      {stale && <Banner tone="warning" message="This plan is out of date" detail={whyStale(plan, system)} />}
      {short > 0 && (
        <Banner
          tone="danger"
          message={`Short ${formatNeed(short, system)}`}
          detail={`${roll.label} has ${formatStock(roll.room, system)} free for these panels.`}
        />
      )}
      {plan.state !== 'waiting' && !stale && <Banner message={progressOf(plan, system)} />}
      {plan.state === 'cut' && <OffcutOffer plan={plan} />}
      {saved.failed && <Banner tone="danger" message="Couldn't draw this plan" action={again} />}
      {!diagram && !saved.failed && (
        <ActivityIndicator aria-label="Drawing" size="large" color={colors.accent} style={{ height }} />
      )}
      {diagram && !stale && <PlanFigures diagrams={[diagram]} />}
      {diagram && <CutViewer cut={diagram} height={height} faded={stale} />}
      {diagram && <PieceList diagram={diagram} />}
      <Row
        title={roll.label}
        leading={<Swatch color={roll.color} size={28} />}
        subtitle={describeRoll(roll, system)}
        badge={<Text variant="strong">{`${formatStock(roll.remainingLength, system)} left`}</Text>}
        chevron
        onPress={() => go.navigate('Roll', { id: roll.id })}
      />
      <Text variant="detail">{facts.join(' · ')}</Text>
      {cutting && <CutPlanSheet plan={plan} onClose={() => setCutting(false)} />}
      {plotting && unspoiled && (
        <Output diagram={unspoiled} rollLabel={roll.label} onClose={() => setPlotting(false)} />
      )}
    </Screen>
  );
});

export const PlanScreen = observer(function PlanScreen({ route }: ScreenProps<'Plan'>) {
  const live = useLive('planDetail', route.params.id);
  return live.value ? <Plan plan={live.value} /> : <NotLoaded live={live} what="Plan" />;
});
