import { makeStyles, RADIUS, SIZE, SPACE } from '../../ui';

const HEIGHT = 64;
const BUTTON_WIDTH = 68;
/** The column that holds the next step, or the tick. */
const LEFT = BUTTON_WIDTH + SPACE.sm + SPACE.md;
/** The add button floats over this column, so it holds no control. */
const RIGHT = SIZE.add + SPACE.xs;
const BOX = 28;

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const button = { ...centred, height: SIZE.target, borderRadius: RADIUS.control } as const;
const onRow = { position: 'absolute', top: (HEIGHT - SIZE.target) / 2 } as const;

export const useItemStyles = makeStyles((colors) => ({
  job: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.xs },
  row: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  open: { backgroundColor: colors.sunken },
  // The touch belongs to the row, since a long press may replace what is in it.
  face: {
    minHeight: HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.card,
    pointerEvents: 'box-only',
  },
  besideOne: { paddingLeft: LEFT, paddingRight: RIGHT },
  besideBoth: { paddingLeft: LEFT, paddingRight: RIGHT + SIZE.target - SPACE.sm },
  afterTick: { paddingLeft: BOX + 2 * SPACE.md },
  chosen: { backgroundColor: colors.accentTint },
  arrowed: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pictured: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  status: { ...centred, position: 'absolute', top: 0, right: 0, width: RIGHT, height: HEIGHT, gap: 2 },
  main: { ...button, ...onRow, left: SPACE.sm, width: BUTTON_WIDTH, paddingHorizontal: 2 },
  advance: { backgroundColor: colors.accentTint },
  small: { ...button, ...onRow, right: SIZE.add, width: SIZE.target },
  beneath: {
    ...centred,
    alignSelf: 'flex-start',
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    marginLeft: SPACE.md,
    marginRight: RIGHT,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  inset: { marginLeft: LEFT },
  box: {
    ...centred,
    position: 'absolute',
    top: (HEIGHT - BOX) / 2,
    left: SPACE.md,
    width: BOX,
    height: BOX,
    borderWidth: 2,
    borderColor: colors.edge,
    borderRadius: RADIUS.tag,
  },
  boxInColumn: { left: SPACE.sm + (BUTTON_WIDTH - BOX) / 2 },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  tick: {
    width: 8,
    height: 15,
    borderRightWidth: 2.5,
    borderBottomWidth: 2.5,
    borderColor: colors.onFill,
    transform: [{ translateY: -2 }, { rotate: '45deg' }],
  },
  dash: { width: 14, height: 3, backgroundColor: colors.onFill },
}));

export type ItemStyles = ReturnType<typeof useItemStyles>;
