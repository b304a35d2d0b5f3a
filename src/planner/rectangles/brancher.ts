import type { Attempt, Node } from './attempt';
import type { Catalogue } from './catalogue';
import type { Demand, Slot } from './cloth';
import type { Shortlist } from './shortlist';

/** Finds and prices the moves that a part-built layout allows. */
export class Brancher {
  /** Effort that has not been reported yet. */
  effort = 0;
  private readonly slot: Slot = { at: 0, width: 0, bottom: 0, room: 0, leftWall: 0, rightWall: 0 };
  private readonly demand: Demand = { narrowest: 0, shortest: 0, tallest: 0 };

  constructor(
    private readonly attempt: Attempt,
    private readonly catalogue: Catalogue,
    private readonly shortlist: Shortlist,
  ) {}

  takeEffort(): number {
    const { effort } = this;
    this.effort = 0;
    return effort;
  }

  /** Offers the moves in a node's next slot, after giving up any slots that no box fits. May add a node. */
  branch(nodes: Node[], index: number): void {
    const node = nodes[index]!;
    const { demand, slot } = this;
    const { cloth, narrowestFirst, skipsSlots } = this.attempt;
    const { wordOf, bitOf, widths, heights, leastHeights, narrowFirst, shortFirst, tallFirst } =
      this.catalogue;
    const { offered, free } = node;
    let item: number;
    while (!(offered[wordOf[(item = narrowFirst[node.narrowest]!)]!]! & bitOf[item]!)) node.narrowest++;
    demand.narrowest = widths[item]!;
    while (!(offered[wordOf[(item = shortFirst[node.shortest]!)]!]! & bitOf[item]!)) node.shortest++;
    demand.shortest = heights[item]!;
    while (!(offered[wordOf[(item = tallFirst[node.tallest]!)]!]! & bitOf[item]!)) node.tallest++;
    demand.tallest = leastHeights[item]!;
    this.effort += 6;

    while (node.slack >= 0 && cloth.findSlot(free, demand, narrowestFirst, slot)) {
      this.effort += 5 + (free.length >> 2);
      const lowerWall = slot.leftWall < slot.rightWall ? slot.leftWall : slot.rightWall;
      if (slot.width >= demand.narrowest && this.offerMoves(node, index, lowerWall)) {
        if (skipsSlots) this.skipSlot(node, lowerWall, nodes);
        return;
      }
      this.abandonSlot(node, lowerWall);
    }
  }

  /** Fills the slot with waste up to its lower wall, which smooths the skyline by a step. */
  private abandonSlot(node: Node, rise: number): void {
    const { at, width } = this.slot;
    const { cloth, costs } = this.attempt;
    cloth.abandon(node.free, at, rise);
    node.slack -= width * rise;
    node.cost += (width * rise * costs.waste - costs.roughness) | 0;
  }

  /** Adds a twin of the node that leaves the slot empty, if its best box could still make the shortlist. */
  private skipSlot(node: Node, rise: number, nodes: Node[]): void {
    const { width, room } = this.slot;
    if (rise === room || width * rise > node.slack) return;
    const { worths, wordBits } = this.catalogue;
    const { offered } = node;
    let word = 0;
    while (offered[word] === 0) word++;
    const mostWorth = worths[word * wordBits + 31 - Math.clz32(offered[word]! & -offered[word]!)]!;
    this.effort += 4;
    if (node.cost + width * rise * this.attempt.costs.waste - mostWorth >= this.shortlist.cutoff) return;
    const twin = { ...node, free: node.free.slice(), hash: node.hash ^ 1 };
    this.abandonSlot(twin, rise);
    nodes.push(twin);
    this.effort += 8;
  }

  /** Answers whether any box fits the slot. This is the hot loop, so it makes few calls. */
  private offerMoves(node: Node, index: number, lowerWall: number): boolean {
    const { shortlist } = this;
    const { widths, heights, worths, words, wordBits, sizeMask, ofWidth, ofHeight, upToWidth, rowOfCell } =
      this.catalogue;
    const { cellsPerUnit, unfillable } = this.attempt.grid;
    const { waste, likelyWaste, overshoot, roughness, otherSide } = this.attempt.costs;
    const { width: span, room, leftWall, rightWall } = this.slot;
    const { narrowest, shortest } = this.demand;
    const { offered, slack, cost: costSoFar } = node;
    node.at = this.slot.at;
    node.bottom = this.slot.bottom;
    node.room = room;

    const fitting = rowOfCell[(span * cellsPerUnit) | 0]!;
    const spanning = (span & sizeMask) * words;
    const toLeft = (leftWall & sizeMask) * words;
    const toRight = (rightWall & sizeMask) * words;
    const toCeiling = (room & sizeMask) * words;
    const ceilingBonus = leftWall === room || rightWall === room ? 0 : roughness;
    const rightIsTaller = rightWall > leftWall;
    let { cutoff } = shortlist;
    let anyFits = false;
    let onlySnug = false;
    let effort = 6 + (words >> 1);

    for (let word = 0; word < words; word++) {
      let bits = offered[word]! & upToWidth[fitting + word]!;
      if (bits === 0) continue;
      const snug =
        ofWidth[spanning + word]! |
        ofHeight[toLeft + word]! |
        ofHeight[toRight + word]! |
        ofHeight[toCeiling + word]!;
      if (onlySnug) bits &= snug;
      while (bits !== 0) {
        const bit = bits & -bits;
        bits ^= bit;
        effort++;
        const item = word * wordBits + 31 - Math.clz32(bit);
        const height = heights[item]!;
        const width = widths[item]!;
        if (height > room || width > span) continue;
        anyFits = true;

        let cost = costSoFar - worths[item]!;
        if (!onlySnug && cost + roughness >= cutoff) {
          // Later items are worth less still, so only a snug fit can make up for it.
          onlySnug = true;
          bits &= snug;
        }
        const beside = span - width;
        let onRight = rightIsTaller;
        let eitherSide = false;
        if (beside === 0) {
          if (height === leftWall) cost -= roughness;
          if (height === rightWall) cost -= roughness;
        } else if (height === leftWall) {
          onRight = false;
        } else if (height === rightWall) {
          onRight = true;
        } else {
          cost += roughness;
          eitherSide = otherSide > 0;
        }
        if (height === room) cost -= ceilingBonus;
        if (cost >= cutoff) continue;

        effort++;
        // What follows is foreseen waste. It ranks this move, and is paid later if it comes about.
        const lasting = cost;
        if (height > lowerWall) cost += ((height - lowerWall) * width * overshoot) | 0;
        let lost = room - height < shortest ? width * (room - height) : 0;
        if (beside > 0) {
          const wall = onRight ? leftWall : rightWall;
          const depth = height < wall ? height : wall;
          if (beside < narrowest) lost += beside * depth;
          else cost += (unfillable[(beside * cellsPerUnit) | 0]! * depth * likelyWaste) | 0;
        }
        if (lost > slack) continue;
        if (lost > 0) cost += (lost * waste) | 0;
        if (cost >= cutoff) continue;

        effort += 4;
        cutoff = shortlist.offer(cost, lasting, index, onRight ? ~item : item);
        if (eitherSide && beside >= narrowest && cost + otherSide < cutoff) {
          effort += 4;
          cutoff = shortlist.offer(cost + otherSide, lasting, index, onRight ? item : ~item);
        }
      }
    }
    this.effort += effort;
    return anyFits;
  }
}
