import { groupBy, sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { EstimateDraft } from '../../data/commands/estimates';
import type { QuoteToPrice } from '../../data/queries/quotes';
import type { StoredAssembly } from '../../data/schema';
import { panelCutOf } from '../../domain/assemblies';
import { chosenOf, partKey, SINGLE_PANELS, type QuoteCloth } from '../../domain/estimates';
import type { Length, UnitSystem } from '../../domain/lengths';
import type { PlanPanel } from '../../domain/plans/options';
import { sortKey } from '../../domain/text';
import { LIMITS } from '../../domain/validation';
import type { Assembly, Impossible, Maker, Part } from '../../patterns/assembly';

/** `id` is left out for a panel that exists only on the width being tried. */
export type QuotedPanel = PlanPanel & { id?: string };

/** Panels that always come from one cloth: a part of an assembly, or all the single panels. */
export interface QuotePart {
  key: string;
  assembly?: StoredAssembly;
  part: Part;
  panels: QuotedPanel[];
}

type Widths = readonly QuoteCloth<{ width: Length }>[];

const widthOf = (cloths: Widths, key: string) => {
  const cloth = cloths.find(({ parts }) => parts.includes(key));
  return cloth && chosenOf(cloth).width;
};

const inOrderOfPiece = <Item>(items: Item[], pieceOf: (item: Item) => string) =>
  sortBy(
    items.map((item) => ({ item, key: sortKey(pieceOf(item)) })),
    ['key'],
  ).map(({ item }) => item);

/** A quote's parts, and the panels that each has on any width. Only the width of an assembly's body changes its pieces. */
export class QuoteParts {
  readonly all: QuotePart[];

  constructor(
    private readonly quote: QuoteToPrice,
    private readonly makerOf: (kind: string) => Maker<unknown> | undefined,
    readonly system: UnitSystem,
  ) {
    const byAssembly = groupBy(quote.panels, ({ assemblyId }) => assemblyId ?? '');
    const single = byAssembly[''] ?? [];
    this.all = quote.assemblies.flatMap((assembly) => {
      const made = this.madeOn(assembly)(assembly.cloths.body.width);
      const partOf = new Map<string | null, Part>(
        made.ok ? made.pieces.map(({ code, part }) => [code, part]) : [],
      );
      const own = inOrderOfPiece(byAssembly[assembly.id] ?? [], ({ piece }) => piece ?? '');
      const byPart = groupBy(own, ({ piece }) => partOf.get(piece) ?? 'body');
      return (Object.keys(assembly.cloths) as Part[]).flatMap((part) =>
        byPart[part] ? { key: partKey(assembly.name, part), assembly, part, panels: byPart[part] } : [],
      );
    });
    if (single.length) this.all.push({ key: SINGLE_PANELS, part: 'body', panels: single });
  }

  /** The other parts are given the widest cloth there is, since each is held to its own width when it is laid out. */
  private readonly madeOn = memoize(({ kind, name, inputs, cloths }: StoredAssembly) =>
    memoize((body: Length): Assembly | Impossible => {
      const clothWidths = { ...mapValues(cloths, () => LIMITS.width), body };
      const unknown = { ok: false as const, message: `The app cannot make ${name} again.`, fields: [] };
      return this.makerOf(kind)?.(inputs, { clothWidths, system: this.system }) ?? unknown;
    }),
  );

  /** The width that the assembly has to be made again for, or null if its panels stand. */
  private newWidthOf({ name, cloths: stored }: StoredAssembly, cloths: Widths): Length | null {
    const width = widthOf(cloths, partKey(name, 'body')) ?? stored.body.width;
    return width === stored.body.width ? null : width;
  }

  private named = (keys: readonly string[]) => this.all.filter(({ key }) => keys.includes(key));

  /** For each of these parts, the width that decides its panels. It is null where they are as stored. */
  remadeFor = (keys: readonly string[], cloths: Widths) =>
    this.named(keys).map(({ assembly }) => (assembly ? this.newWidthOf(assembly, cloths) : null));

  /** The panels of these parts on the chosen widths, always in one order, or else why they cannot be made. */
  panelsOf(keys: readonly string[], cloths: Widths): QuotedPanel[] | string {
    const found: QuotedPanel[] = [];
    for (const { assembly, part, panels } of this.named(keys)) {
      const width = assembly && this.newWidthOf(assembly, cloths);
      if (!assembly || !width) {
        found.push(...panels);
        continue;
      }
      const made = this.madeOn(assembly)(width);
      if (!made.ok) return made.message;
      // Making it again brings back a part that was deleted whole, which then goes with the first that is left.
      const left = this.all.filter((each) => each.assembly === assembly).map((each) => each.part);
      const pieces = made.pieces.filter(
        (piece) => (left.includes(piece.part) ? piece.part : left[0]) === part,
      );
      for (const { code, pattern } of inOrderOfPiece(pieces, ({ code }) => code)) {
        const stored = this.quote.panels.find(
          ({ assemblyId, piece }) => assemblyId === assembly.id && piece === code,
        );
        found.push({
          ...panelCutOf(pattern),
          code: stored?.code ?? assembly.codePrefix + code,
          freeToTurn: stored?.freeToTurn ?? false,
        });
      }
    }
    return found;
  }

  /** The assemblies as they must be saved for the chosen widths. A part with no panels follows the body. */
  changedFor(cloths: Widths): EstimateDraft['changed'] {
    return this.quote.assemblies.flatMap((assembly) => {
      const body = this.newWidthOf(assembly, cloths);
      const chosen = mapValues(assembly.cloths, (_, part) => ({
        rollId: null,
        width: widthOf(cloths, partKey(assembly.name, part)) ?? body ?? assembly.cloths.body.width,
      }));
      const made = body && this.madeOn(assembly)(body);
      return isEqual(chosen, assembly.cloths)
        ? []
        : { ...assembly, cloths: chosen, made: made && made.ok ? made : null };
    });
  }

  /** A single panel that has since been split into cloths is a part of its own, and stays in the cloth that it was in. */
  withSplitPanels<Cloth extends { parts: string[] }>(cloths: readonly Cloth[]): Cloth[] {
    const others = cloths.flatMap(({ parts }) => parts).filter((key) => key !== SINGLE_PANELS);
    const single = this.all.map(({ key }) => key).filter((key) => !others.includes(key));
    return cloths.map((cloth) => ({
      ...cloth,
      parts: cloth.parts.flatMap((key) => (key === SINGLE_PANELS ? single : key)),
    }));
  }

  /**
   * The cloths to start from: those that it was last priced on, with each new part in a cloth of its own width.
   * A part that has since been made for another width leaves its cloth, and takes the price of that width if it had one.
   */
  startingCloths(usualWidth: Length, priceUnit: 'm' | 'yd'): QuoteCloth[] {
    const saved = this.quote.estimate?.cloths ?? [];
    const cloths = saved.map((cloth): QuoteCloth => ({ ...cloth, parts: [] }));
    for (const { key, assembly, part } of this.all) {
      const width = assembly?.cloths[part].width;
      const suits = (cloth?: QuoteCloth) => !!cloth && (!width || chosenOf(cloth).width === width);
      const before = saved.findIndex(({ parts }) => parts.includes(key));
      const home = [cloths[before], ...cloths].find(suits);
      const tried = saved[before]?.options.find((option) => option.width === width);
      const option = tried ?? { width: width ?? usualWidth, priceCents: null, priceUnit };
      if (home) home.parts.push(key);
      else cloths.push({ parts: [key], oneWay: false, options: [option], chosen: 0 });
    }
    return cloths.filter(({ parts }) => parts.length);
  }
}
