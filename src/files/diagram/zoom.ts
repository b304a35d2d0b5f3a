import { minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { extentOf, type Cut } from '../../domain/plans/cut';
import { containsAll } from '../../geometry/containment';
import { drawRuns, tapeRoom, type Drawing, type Lettering, type Run } from './drawing';
import { foldInto, INSET, type Frame } from './views';

/** A close look at the roll in one unbroken run. `along` and `across` are the cloth at the frame's centre. */
export interface Zoom {
  scale: number;
  along: number;
  across: number;
}

/** A step of a pinch or a drag, about the point `x`, `y` of the frame. */
export interface Move {
  x: number;
  y: number;
  dx: number;
  dy: number;
  factor: number;
}

/** At the closest, the narrowest piece is this many lines of text wide, which is room for any label. */
const CLOSEST_LINES = 14;

/** The factor by which a button or a tap zooms in. */
export const STEP = 2;

/** Zooms and pans one cut within a frame. A null zoom shows the whole cut, folded to fit. */
export class Lens {
  readonly upright: boolean;
  private readonly folded: Run[];
  private readonly least: number;
  private readonly most: number;

  constructor(
    private readonly cut: Cut,
    private readonly frame: Frame,
    private readonly lettering: Lettering,
  ) {
    const { runs, scale, height } = foldInto(cut, frame, lettering);
    this.folded = runs.map((run) => ({ ...run, y: run.y + (frame.height - height) / 2 }));
    this.upright = runs.some((run) => run.upright);
    const narrowest = cut.pieces
      .map(extentOf)
      .reduce((least, box) => Math.min(least, box.maxX - box.minX, box.maxY - box.minY), cut.rollWidthMm);
    this.least = scale;
    this.most = Math.max(4 * scale, (CLOSEST_LINES * lettering.size) / narrowest);
  }

  /** A distance on the screen as distances along and across the roll. */
  private onCloth(dx: number, dy: number, scale: number): [number, number] {
    return this.upright ? [dy / scale, dx / scale] : [dx / scale, -dy / scale];
  }

  /** How much cloth lies between the frame's centre and its edge, along and across the roll. */
  private reach(scale: number): [number, number] {
    const [along, across] = this.onCloth(this.frame.width / 2, this.frame.height / 2, scale);
    return [along, Math.abs(across)];
  }

  /** Moves a zoom back so that the frame stays on the cloth. */
  private clamped({ scale, along, across }: Zoom): Zoom {
    const [ahead, aside] = this.reach(scale);
    const within = (at: number, from: number, to: number, half: number) =>
      to - from <= 2 * half ? (from + to) / 2 : clamp(at, from + half, to - half);
    const [inset, tape] = [INSET / scale, tapeRoom(this.lettering) / scale];
    return {
      scale,
      along: within(along, -inset, this.cut.lengthMm + inset, ahead),
      across: within(across, -tape, this.cut.rollWidthMm + inset, aside),
    };
  }

  private clothAt(x: number, y: number, zoom: Zoom | null): [number, number] {
    const points = (zoom ? [this.runOf(zoom)] : this.folded).map((run): [number, number] => {
      const [along, across] = this.onCloth(x - run.x, y - run.y, run.scale);
      return [run.from + along, across];
    });
    return minBy(points, ([, across]) => Math.abs(across - this.cut.rollWidthMm / 2)) ?? [0, 0];
  }

  private runOf(zoom: Zoom): Run {
    const { upright, frame, cut } = this;
    const { scale, along, across } = this.clamped(zoom);
    const [ahead] = this.reach(scale);
    const [from, to] = [Math.max(0, along - ahead), Math.min(cut.lengthMm, along + ahead)];
    const [start, edge] = [(from - along) * scale, across * scale];
    const [x, y] = upright ? [-edge, start] : [start, edge];
    return { from, to, upright, scale, x: frame.width / 2 + x, y: frame.height / 2 + y };
  }

  /** Applies a pinch or a drag, so that the cloth under the fingers stays under them. */
  moved(zoom: Zoom | null, { x, y, dx, dy, factor }: Move): Zoom | null {
    const scale = Math.min(this.most, (zoom?.scale ?? this.least) * factor);
    if (scale <= this.least * 1.001) return null;
    const [along, across] = this.clothAt(x, y, zoom);
    const [ahead, aside] = this.onCloth(x + dx - this.frame.width / 2, y + dy - this.frame.height / 2, scale);
    return this.clamped({ scale, along: along - ahead, across: across - aside });
  }

  /** Centres on a tap and zooms in by one step, or by as many as it takes to show the tapped piece's label. */
  tapped(zoom: Zoom | null, x: number, y: number): Zoom {
    const [along, across] = this.clothAt(x, y, zoom);
    const piece = this.cut.pieces.find((each) => {
      const { minX, maxX } = extentOf(each);
      return minX <= along && along <= maxX && containsAll(each.outline, [[along, across]]);
    });
    for (let scale = (zoom?.scale ?? this.least) * STEP; ; scale *= STEP) {
      const closer = this.clamped({ scale: Math.min(scale, this.most), along, across });
      if (scale >= this.most || !piece || !this.draw(closer).unlabelled.includes(piece)) return closer;
    }
  }

  /** Zooms by a button. Zooming in from the whole cut goes to the roll's end, where cutting starts. */
  scaled(zoom: Zoom | null, factor: number): Zoom | null {
    const from = zoom ?? { scale: this.least, along: 0, across: this.cut.rollWidthMm / 2 };
    const scale = Math.min(this.most, from.scale * factor);
    if (scale <= this.least * 1.001) return null;
    return this.clamped({ ...from, scale, along: this.canPage(zoom, -1) ? from.along : 0 });
  }

  canZoomIn = (zoom: Zoom | null) => !zoom || zoom.scale < this.most;

  /** Moves forwards or back along the roll by most of a frame. */
  paged(zoom: Zoom, way: 1 | -1): Zoom {
    return this.clamped({ ...zoom, along: this.clamped(zoom).along + way * 1.5 * this.reach(zoom.scale)[0] });
  }

  canPage(zoom: Zoom | null, way: 1 | -1): boolean {
    return !!zoom && Math.abs(this.paged(zoom, way).along - this.clamped(zoom).along) * zoom.scale > 1;
  }

  draw(zoom: Zoom | null): Drawing {
    return drawRuns(this.cut, zoom ? [this.runOf(zoom)] : this.folded, this.frame, this.lettering);
  }
}
