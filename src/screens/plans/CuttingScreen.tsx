import { useIsFocused } from '@react-navigation/native';
import { delay } from 'es-toolkit/promise';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { PlanDetail } from '../../data/queries/plans';
import { isOpen } from '../../domain/plans/pieces';
import { feelCut } from '../../platform/haptics';
import { commands, type Command } from '../../stores/commands';
import type { Live } from '../../stores/live';
import { cutOfSaved } from '../../stores/plans/diagram';
import { Banner, Button, EmptyState, IconButton, makeStyles, Screen, SPACE, useToast } from '../../ui';
import { NotLoaded } from '../common/Loaded';
import { useLive } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import type { ScreenProps } from '../routes';
import { CuttingOver } from './CuttingOver';
import { PieceAtTable } from './PieceAtTable';
import { StayAwake } from './StayAwake';

/** No piece is cut this soon after the last, so a press in that time is the rest of a double tap. */
const REST_MS = 900;

type Props = ScreenProps<'Cutting'>;

const isWaiting = ({ state }: PlanDetail['pieces'][number]) => state === 'waiting';

function Cutting({ plan, live, route, navigation }: Props & { plan: PlanDetail; live: Live<unknown> }) {
  const [styles, toast, showMenu, { run }] = [useStyles(), useToast(), useMenu(), useRunner()];
  const [resting, setResting] = useState(false);
  const cut = useMemo(() => cutOfSaved(plan), [plan]);
  const { id, pieces } = plan;
  const waiting = isOpen(plan) ? pieces.filter(isWaiting) : [];
  const piece = pieces.find(({ number }) => String(number) === route.params.piece) ?? waiting[0];
  const laid = cut.pieces.find(({ number }) => number === piece?.number);
  const show = (number?: number) => navigation.setParams({ piece: number?.toString() });
  const toPlan = () => navigation.popTo('Plan', { id });

  // Undo brings back the piece that was just cut, so that it is not passed over.
  const justCut = useRef<number>(undefined);
  useEffect(() => {
    const undone = pieces.find((each) => each.number === justCut.current && isWaiting(each));
    if (!undone) return;
    justCut.current = undefined;
    navigation.setParams({ piece: String(undone.number) });
  }, [pieces, navigation]);

  if (plan.stale && isOpen(plan))
    return (
      <Screen title="Cutting" back>
        <EmptyState icon="warning" title="This plan is out of date" message="It cannot be cut as it is.">
          <Button label="See the plan" onPress={toPlan} />
        </EmptyState>
      </Screen>
    );
  if (!piece || !laid) return <CuttingOver plan={plan} cut={cut} resting={resting} onDone={toPlan} />;

  const { number, state } = piece;
  // Pieces that were skipped come round again after the last.
  const next = waiting.find((each) => each.number > number) ?? waiting.find((each) => each !== piece);
  const previous = pieces[pieces.indexOf(piece) - 1];

  /** Makes a change, and then shows the piece that `then` names. */
  async function change<Value>(command: Command<Value>, then: (value: Value) => number | undefined) {
    setResting(true);
    // Only the latest piece can go back, so earlier offers of Undo would just cover the figures.
    toast.withdrawOffers();
    const done = await run(command);
    if (done) {
      // A piece's figures depend on what is cut, so the next waits for the plan to be read again.
      await when(() => live.value !== plan || live.failed);
      show(then(done.value));
      await delay(REST_MS);
    }
    setResting(false);
  }

  const cutIt = () =>
    change(commands.cutPiece(id, number), () => {
      feelCut();
      justCut.current = number;
      return next?.number;
    });
  const spoil = () => change(commands.spoilPiece(id, number), (again) => next?.number ?? again ?? undefined);
  const putBack = {
    label: 'Put it back',
    onPress: () => change(commands.uncutPiece(id, number), () => number),
  };
  const openMenu = () =>
    showMenu(`Piece ${number}`, [
      state !== 'spoiled' &&
        !!piece.panelId && { label: 'Spoiled: lay it again', icon: 'undo', onPress: spoil },
      { label: 'Stop for now', icon: 'close', onPress: toPlan },
    ]);

  const main =
    isWaiting(piece) && isOpen(plan)
      ? { label: next ? 'Cut, next' : 'Cut, finish', onPress: cutIt }
      : { label: next ? `On to piece ${next.number}` : 'Finish', onPress: () => show(next?.number) };
  const footer = (
    <View style={styles.footer}>
      <IconButton
        outlined
        label="Previous piece"
        icon={ChevronLeft}
        disabled={!previous}
        onPress={() => show(previous?.number)}
      />
      <Button {...main} large disabled={resting} style={styles.main} />
      {isWaiting(piece) && next && (
        <Button variant="secondary" compact label="Skip" onPress={() => show(next.number)} />
      )}
    </View>
  );

  return (
    <Screen
      // Each piece starts from the top.
      key={number}
      title={`Piece ${number}: ${piece.code}`}
      subtitle={`${waiting.length} of ${plan.pieceCount} to cut · ${piece.projectName}`}
      back
      wide
      actions={[{ label: 'More actions', icon: 'more', onPress: openMenu }]}
      footer={footer}
    >
      {state === 'cut' && (
        <Banner message="This piece is cut" action={piece.isLatest ? putBack : undefined} />
      )}
      {state === 'spoiled' && <Banner tone="warning" message="This piece was spoiled" />}
      <PieceAtTable cut={cut} piece={laid} />
    </Screen>
  );
}

/** A saved plan at the table, one piece at a time. */
export const CuttingScreen = observer(function CuttingScreen(props: Props) {
  const live = useLive('planDetail', props.route.params.id);
  return (
    <>
      {useIsFocused() && <StayAwake />}
      {live.value ? (
        <Cutting {...props} plan={live.value} live={live} />
      ) : (
        <NotLoaded live={live} what="Plan" />
      )}
    </>
  );
});

const useStyles = makeStyles(() => ({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  main: { flex: 1 },
}));
