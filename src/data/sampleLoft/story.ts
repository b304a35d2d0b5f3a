import { range } from 'es-toolkit/math';
import { cutPanels, cutPiece, recordUse, recutPanels, setProjectStatus, setSewn } from '../commands';
import * as jobs from './jobs';
import { stockShelves } from './shelves';
import { FRI, MON, THU, TUE, WED, type Workshop } from './workshop';

/** Three weeks of a small loft's work, and this one so far. */
export async function fill(shop: Workshop): Promise<void> {
  const cut = (ids: string[]) => shop.run(cutPanels(ids));
  const sew = (ids: string[]) => shop.run(setSewn(ids, true));

  shop.goTo(3, MON);
  const shelves = await stockShelves(shop);
  const jib = await jobs.jib(shop, shelves);
  shop.goTo(3, WED);
  await cut(jib.panels);
  shop.goTo(3, FRI);
  await sew(jib.panels.slice(0, 3));

  shop.goTo(2, MON);
  await sew(jib.panels.slice(3));
  await shop.run(setProjectStatus(jib.id, 'Sewn'));
  const hood = await jobs.sprayhood(shop, shelves);
  shop.goTo(2, TUE);
  const cushions = await jobs.cushions(shop, shelves);
  const piecesOf = (...numbers: number[]) =>
    cushions.panels.flatMap(({ id, code }) => (numbers.includes(Number(code.at(-1))) ? id : []));
  await shop.run(setProjectStatus(cushions.id, 'Measured'));
  shop.goTo(2, THU);
  await cut(piecesOf(1, 2, 3, 4));

  shop.goTo(1, MON);
  await sew(piecesOf(1));
  await jobs.shadeSail(shop, shelves);
  await shop.run(recordUse(shelves.navy.rollId, shop.stock(1), 'Sail cover repair, Avocet'));
  shop.goTo(1, TUE);
  await cut(hood.panels);
  const genoa = await jobs.radialGenoa(shop, shelves);
  await shop.run(setProjectStatus(genoa.id, 'Measured'));
  shop.goTo(1, WED);
  await sew(piecesOf(2));
  const main = await jobs.mainsail(shop, shelves);
  await shop.run(setProjectStatus(main.id, 'Measured'));
  shop.goTo(1, THU);
  await jobs.quote(shop);
  await jobs.awning(shop, shelves);
  await sew(hood.panels.slice(0, 2));

  shop.goTo(0, MON);
  await cut(main.panels.slice(0, 3));
  await sew(hood.panels.slice(2));
  await shop.run(setProjectStatus(hood.id, 'Sewn'));
  shop.goTo(0, TUE);
  await cut(main.panels.slice(3, 4));
  await shop.run(recutPanels(main.panels.slice(3, 4)));
  await cut(main.panels.slice(3, 5));
  await sew(piecesOf(3));
  for (const number of range(1, Math.ceil(genoa.pieceCount / 2) + 1)) {
    shop.goTo(0, number > 4 ? FRI : WED);
    await shop.run(cutPiece(genoa.planId, number));
  }
  await sew(main.panels.slice(0, 3));
}
