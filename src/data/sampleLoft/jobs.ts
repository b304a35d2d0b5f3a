import { addDays } from '../../domain/days';
import { lengthOf, mm, NOTHING } from '../../domain/lengths';
import { cutLineOf } from '../../domain/plans/cutLine';
import { PLAIN } from '../../domain/plans/options';
import type { Shape } from '../../domain/shape';
import { boundsOf, placeOutline } from '../../geometry';
import { makeCushion } from '../../patterns/cushion';
import { makeCrossCut } from '../../patterns/sail';
import { sailOf } from '../../patterns/sail/outline';
import { makeShadeSail } from '../../patterns/shade/sail';
import { addFlaw, addPanels, setHold } from '../commands';
import { savePlans } from '../commands/planning';
import { PLACES, radialPanels } from './radial';
import type { Shelves } from './shelves';
import { FRI, type Workshop } from './workshop';

const TRIANGLE: Shape = { kind: 'triangle', square: true };
const taper = (shop: Workshop, end: number): Shape => ({
  kind: 'taper',
  endWidth: shop.size(end),
  square: true,
});

const edges = (shop: Workshop, luff: number, foot: number, leech: number) => ({
  luff: shop.size(luff),
  foot: shop.size(foot),
  leech: shop.size(leech),
});

export async function jib(shop: Workshop, { tanbark }: Shelves) {
  const id = await shop.addJob({
    name: 'Curlew jib',
    type: 'Jib',
    clientLabel: 'Curlew, town quay',
    dueDate: shop.day(3, FRI),
    ...edges(shop, 204, 84, 180),
  });
  const panels = await shop.addPieces(id, tanbark.rollId, [
    ['J1', 34, 96],
    ['J2', 34, 82],
    ['J3', 34, 66, taper(shop, 28)],
    ['J4', 34, 48, taper(shop, 20)],
    ['Head', 30, 40, TRIANGLE],
  ]);
  return { id, panels };
}

export async function sprayhood(shop: Workshop, { stamoid }: Shelves) {
  const id = await shop.addJob({
    name: 'Sandpiper sprayhood',
    type: 'Cover',
    clientLabel: 'Sandpiper, pontoon C',
    dueDate: addDays(shop.today, 2),
  });
  const panels = await shop.addPieces(id, stamoid.rollId, [
    ['Roof', 46, 84],
    ['Front', 32, 78, taper(shop, 24)],
    ['Port wing', 28, 40, TRIANGLE],
    ['Starboard wing', 28, 40, TRIANGLE],
    ['Rear band', 10, 84],
  ]);
  return { id, panels };
}

export async function cushions(shop: Workshop, { burgundy }: Shelves) {
  const id = await shop.addJob({
    name: 'Whimbrel cushions',
    type: 'Other',
    clientLabel: 'Whimbrel, berth 3',
    dueDate: addDays(shop.today, -2),
  });
  const sizes = { length: shop.size(46), width: shop.size(17), thickness: shop.size(3) };
  const inputs = { ...sizes, count: 4, seamAllowance: shop.database.settings.defaultSeamAllowance };
  await shop.make(id, { kind: 'box-cushion', title: 'Box cushion', make: makeCushion }, inputs, burgundy);
  return { id, panels: await shop.markedIn(id) };
}

export async function shadeSail(shop: Workshop, { mesh }: Shelves) {
  const id = await shop.addJob({
    name: 'Boatyard café shade',
    type: 'Shade sail',
    clientLabel: 'Boatyard café',
    dueDate: addDays(shop.today, 20),
    notes: 'Two posts and two wall plates, with the high corners opposite.',
  });
  // A survey is taped to a quarter of an inch, or to 5 mm.
  const taped = (metres: number) =>
    shop.metric ? mm(5 * Math.round(200 * metres)) : lengthOf(Math.round(metres / 0.00635) / 4, 'in');
  const takeOff = shop.size(8);
  const inputs = {
    corners: 4,
    level: false,
    distances: {
      AB: taped(7.5),
      BC: taped(4.1),
      CD: taped(8.45),
      AD: taped(5.08),
      AC: taped(8.9),
      BD: taped(9.13),
    },
    heights: { A: taped(2.4), B: taped(3.6), C: taped(2.5), D: taped(3.7) },
    takeOffs: { A: takeOff, B: takeOff, C: takeOff, D: takeOff },
    hollowPercent: 5,
    stretchAlongPercent: 1,
    stretchAcrossPercent: 2,
    hem: shop.allowance(1.5),
    seam: shop.allowance(0.75),
    seamsAlong: 'BC',
    spacing: 'equal' as const,
    patchReach: shop.size(16),
    patchLayers: 1,
  };
  await shop.make(id, { kind: 'shade-sail', title: 'Shade sail', make: makeShadeSail }, inputs, mesh);
  await shop.run(setHold(mesh.rollId, id, shop.stock(15)));
}

/** Its panels are as a design program would give them, and its plan goes round a flaw. */
export async function radialGenoa(shop: Workshop, { laminate }: Shelves) {
  const size = edges(shop, 360, 168, 342);
  const id = await shop.addJob({
    name: 'Petrel radial genoa',
    type: 'Genoa',
    clientLabel: 'Petrel, berth 22',
    dueDate: addDays(shop.today, 9),
    ...size,
  });
  const flat = { ...size, head: NOTHING, luffRound: NOTHING, footRound: NOTHING, leechRound: NOTHING };
  const sail = sailOf(flat, shop.database.settings.unitSystem);
  if (!sail.ok) throw new Error(sail.message);
  const rest = {
    seamAllowance: shop.database.settings.defaultSeamAllowance,
    freeToTurn: false,
    notes: null,
    rollId: laminate.rollId,
  };
  await shop.run(
    addPanels(
      id,
      radialPanels(sail).map((panel) => ({ ...panel, ...rest })),
    ),
  );

  const flaw = { along: shop.size(440), length: shop.size(8), across: shop.size(2), width: shop.size(6) };
  await shop.run(addFlaw(laminate.rollId, { ...flaw, note: 'Bubble in the film' }));

  const roll = { id: laminate.rollId, width: laminate.width, oneWay: false, flaws: [flaw] };
  const panels = await shop.markedIn(id);
  const laid = panels.flatMap((panel) => {
    const placement = PLACES[panel.code];
    return placement ? { placement, end: boundsOf(placeOutline(cutLineOf(panel), placement)).maxX } : [];
  });
  const layout = {
    placements: laid.map(({ placement }) => placement),
    length: Math.max(...laid.map(({ end }) => end)),
  };
  const [planId = ''] = await shop.run(
    savePlans({ parts: [{ roll, panels, layout }], options: PLAIN, switched: [] }),
  );
  return { id, planId, pieceCount: panels.length };
}

export async function mainsail(shop: Workshop, { dacron }: Shelves) {
  const id = await shop.addJob({
    name: 'Kittiwake main',
    type: 'Mainsail',
    clientLabel: 'Kittiwake, berth 14',
    dueDate: addDays(shop.today, 3),
    notes: 'Cross-cut, two reefs, four battens. Slides on the luff.',
    ...edges(shop, 378, 138, 396),
  });
  const panels = await shop.addPieces(id, dacron.rollId, [
    ['M1', 52, 142],
    ['M2', 52, 130],
    ['M3', 52, 116],
    ['M4', 52, 100],
    ['M5', 52, 84, taper(shop, 44)],
    ['M6', 52, 66, taper(shop, 36)],
    ['M7', 44, 46, taper(shop, 24)],
    ['Head', 24, 34, TRIANGLE],
  ]);
  return { id, panels };
}

/** It needs more navy than there is. */
export async function awning(shop: Workshop, { navy }: Shelves) {
  const id = await shop.addJob({
    name: 'Harbour office awning',
    type: 'Awning',
    clientLabel: 'Harbour office',
    dueDate: addDays(shop.today, 12),
  });
  await shop.addPieces(id, navy.rollId, [
    ['A1', 44, 108],
    ['A2', 44, 108],
    ['A3', 44, 108],
    ['A4', 44, 108],
    ['Valance', 10, 176],
  ]);
}

export async function quote(shop: Workshop) {
  const size = edges(shop, 300, 114, 318);
  const job = {
    name: 'Tern mainsail',
    type: 'Mainsail',
    clientLabel: 'Tern, sailing club',
    ...size,
  } as const;
  const id = await shop.addJob(job, { isQuote: true });
  const inputs = {
    ...size,
    head: shop.size(4),
    luffRound: shop.size(2),
    footRound: shop.size(2),
    leechRound: shop.size(8),
    reefs: [12, 25],
    reefRise: shop.allowance(2),
    patches: null,
    pockets: null,
    tapes: null,
    seam: shop.allowance(0.75),
    trim: shop.allowance(1),
  };
  const maker = { kind: 'cross-cut-sail', title: 'Cross-cut sail', make: makeCrossCut };
  await shop.make(id, maker, inputs, { rollId: null, width: shop.size(54) });
}
