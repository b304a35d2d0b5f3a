import type { BeamSetup, Node } from './beamSetup';
import type { BoxIndex } from './boxIndex';
import type { RemainingSizes, Valley } from './skylineRules';
import type { Shortlist } from './shortlist';

/** Finds the moves that a partial packing allows, and offers them to the shortlist with their costs. */
export class Brancher {
  /** Work that has not been reported yet, in tenths of a unit. */
  tenths = 0;
  private readonly valley: Valley = { at: 0, width: 0, bottom: 0, room: 0, leftWall: 0, rightWall: 0 };
  private readonly remaining: RemainingSizes = { narrowest: 0, shortest: 0, tallest: 0 };

  constructor(
    private readonly setup: BeamSetup,
    private readonly boxIndex: BoxIndex,
    private readonly shortlist: Shortlist,
  ) {}

  takeTenths(): number {
    const { tenths } = this;
    this.tenths = 0;
    return tenths;
  }

  /**
   * Offers the moves in a node's next valley, after wasting any valleys that no box fits. It may add a node.
   */
  branch(nodes: Node[], nodeIndex: number): void {
    const node = nodes[nodeIndex]!;
    const { remaining, valley } = this;
    const { rules, narrowestFirst, skipsValleys } = this.setup;
    const { wordOf, bitOf, widths, heights, leastHeights, narrowFirst, shortFirst, tallFirst } =
      this.boxIndex;
    const { offered, skyline } = node;
    let item: number;
    while (!(offered[wordOf[(item = narrowFirst[node.narrowest]!)]!]! & bitOf[item]!)) node.narrowest++;
    remaining.narrowest = widths[item]!;
    while (!(offered[wordOf[(item = shortFirst[node.shortest]!)]!]! & bitOf[item]!)) node.shortest++;
    remaining.shortest = heights[item]!;
    while (!(offered[wordOf[(item = tallFirst[node.tallest]!)]!]! & bitOf[item]!)) node.tallest++;
    remaining.tallest = leastHeights[item]!;
    this.tenths += 6;

    while (node.spareArea >= 0 && rules.findValley(skyline, remaining, narrowestFirst, valley)) {
      this.tenths += 5 + (skyline.length >> 2);
      const lowerWall = valley.leftWall < valley.rightWall ? valley.leftWall : valley.rightWall;
      if (valley.width >= remaining.narrowest && this.offerMoves(node, nodeIndex, lowerWall)) {
        if (skipsValleys) this.skipValley(node, lowerWall, nodes);
        return;
      }
      this.abandonValley(node, lowerWall);
    }
  }

  /** Fills the valley with waste up to its lower wall, which leaves the skyline with one segment fewer. */
  private abandonValley(node: Node, rise: number): void {
    const { at, width } = this.valley;
    const { rules, costs } = this.setup;
    rules.abandon(node.skyline, at, rise);
    node.spareArea -= width * rise;
    node.cost += (width * rise * costs.waste - costs.roughness) | 0;
  }

  /** Adds a copy of the node that leaves the valley empty, if its best box could still make the shortlist. */
  private skipValley(node: Node, rise: number, nodes: Node[]): void {
    const { width, room } = this.valley;
    if (rise === room || width * rise > node.spareArea) return;
    const { values, wordBits } = this.boxIndex;
    const { offered } = node;
    let word = 0;
    while (offered[word] === 0) word++;
    const bestValue = values[word * wordBits + 31 - Math.clz32(offered[word]! & -offered[word]!)]!;
    this.tenths += 4;
    if (node.cost + width * rise * this.setup.costs.waste - bestValue >= this.shortlist.cutoff) return;
    const sibling = { ...node, skyline: node.skyline.slice(), hash: node.hash ^ 1 };
    this.abandonValley(sibling, rise);
    nodes.push(sibling);
    this.tenths += 8;
  }

  /** Offers each box that is cheap enough, and returns whether any fits. This hot loop makes few calls. */
  private offerMoves(node: Node, nodeIndex: number, lowerWall: number): boolean {
    const { shortlist } = this;
    const { widths, heights, values, words, wordBits, sizeMask, ofWidth, ofHeight, upToWidth, rowOfCell } =
      this.boxIndex;
    const { cellsPerUnit, unfillable } = this.setup.widthTable;
    const { waste, likelyWaste, overshoot, roughness, otherSide } = this.setup.costs;
    const { width: span, room, leftWall, rightWall } = this.valley;
    const { narrowest, shortest } = this.remaining;
    const { offered, spareArea, cost: costSoFar } = node;
    node.at = this.valley.at;
    node.bottom = this.valley.bottom;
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
    let onlyExactFits = false;
    let tenths = 6 + (words >> 1);

    for (let word = 0; word < words; word++) {
      let bits = offered[word]! & upToWidth[fitting + word]!;
      if (bits === 0) continue;
      const exactFits =
        ofWidth[spanning + word]! |
        ofHeight[toLeft + word]! |
        ofHeight[toRight + word]! |
        ofHeight[toCeiling + word]!;
      if (onlyExactFits) bits &= exactFits;
      while (bits !== 0) {
        const bit = bits & -bits;
        bits ^= bit;
        tenths++;
        const item = word * wordBits + 31 - Math.clz32(bit);
        const height = heights[item]!;
        const width = widths[item]!;
        if (height > room || width > span) continue;
        anyFits = true;

        let cost = costSoFar - values[item]!;
        if (!onlyExactFits && cost + roughness >= cutoff) {
          // Later items have even less value, so only one that matches the valley's width or a wall can
          // compete.
          onlyExactFits = true;
          bits &= exactFits;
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

        tenths++;
        // The rest is predicted waste. It ranks this move, but is added to the node only if it really occurs.
        const settledCost = cost;
        if (height > lowerWall) cost += ((height - lowerWall) * width * overshoot) | 0;
        let lost = room - height < shortest ? width * (room - height) : 0;
        if (beside > 0) {
          const wall = onRight ? leftWall : rightWall;
          const depth = height < wall ? height : wall;
          if (beside < narrowest) lost += beside * depth;
          else cost += (unfillable[(beside * cellsPerUnit) | 0]! * depth * likelyWaste) | 0;
        }
        if (lost > spareArea) continue;
        if (lost > 0) cost += (lost * waste) | 0;
        if (cost >= cutoff) continue;

        tenths += 4;
        cutoff = shortlist.offer(cost, settledCost, nodeIndex, onRight ? ~item : item);
        if (eitherSide && beside >= narrowest && cost + otherSide < cutoff) {
          tenths += 4;
          cutoff = shortlist.offer(cost + otherSide, settledCost, nodeIndex, onRight ? item : ~item);
        }
      }
    }
    this.tenths += tenths;
    return anyFits;
  }
}
