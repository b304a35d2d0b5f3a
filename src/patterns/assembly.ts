import type { Length, UnitSystem } from '../domain/lengths';
import type { Pattern } from '../domain/pattern';
import type { Point } from '../geometry';

// What every maker gives. An assembly is one thing that is sewn from panels: a sail, an awning, a set of cushions.

/** Each part can come from a roll of its own. */
export type Part = 'body' | 'patches' | 'pockets' | 'tapes';

export interface Piece {
  /** Unique in its assembly, and the same when a measurement changes. It becomes the panel's code. */
  code: string;
  part: Part;
  pattern: Pattern;
  /** Its outline in the assembly's drawing. Null if the drawing does not show it. */
  place: Point[] | null;
}

/** The assembly as it is seen when sewn, in millimetres, with y upwards. */
export interface AssemblyDrawing {
  /** Whatever is not a piece, such as a reef or a corner's hardware. */
  guides: Point[][];
  labels: { text: string; at: Point }[];
  /** `length` is the true figure, which a plan of a sloping sail does not show to scale. */
  dimensions: { from: Point; to: Point; length: Length; name?: string }[];
}

export interface Assembly {
  ok: true;
  pieces: Piece[];
  drawing: AssemblyDrawing;
  /** Figures for the workshop, already in the loft's units, such as the webbing for an edge. */
  facts: { label: string; value: string }[];
  /** Sentences that the person should read before cutting. */
  notices: string[];
}

/** Measurements that make nothing. `fields` names the inputs at fault, the likeliest first. */
export interface Impossible {
  ok: false;
  message: string;
  fields: string[];
  /** What is wrong, in a few words, where the first field is no likelier to be at fault than the rest. */
  headline?: string;
}

export interface Setting {
  /** The width of the cloth that each part is cut from. */
  clothWidths: Record<Part, Length>;
  system: UnitSystem;
}

/** Its inputs are plain JSON, with every length a `Length`, because they are stored with the project. */
export type Maker<Inputs> = (inputs: Inputs, setting: Setting) => Assembly | Impossible;
