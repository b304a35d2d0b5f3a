import type { ComponentType } from 'react';
import type { PanelDetail } from '../../data/queries/panels';
import type { Project } from '../../data/schema';
import type { Length, UnitSystem } from '../../domain/lengths';
import type { ProjectType, Settings } from '../../domain/records';
import type { Point } from '../../geometry';
import type { Assembly, AssemblyDrawing, Impossible, Maker, Setting } from '../../patterns/assembly';
import type { Units } from '../../ui';
import type { FieldReader } from '../common/fieldReader';
import type { useForm } from '../common/form';

// A maker supplies one `MakerForm`, and is listed in `makers.ts`. The screen does the rest: the live drawing,
// the rolls, the cloth that it takes, the facts and notices, and saving. `cushion.tsx` is the shortest example.

/** What a form's values start from. */
export interface MakerStart<Inputs> {
  /** The inputs of the assembly that is being changed. */
  stored?: Inputs;
  /** Those of the loft's latest assembly of this kind, for the settings that a loft keeps from job to job. */
  latest?: Inputs;
  /** The panel that is being split into cloths. */
  panel?: PanelDetail;
  project: Project;
  settings: Settings;
  units: Units;
}

export interface FieldsProps<Inputs, Values extends object> {
  /** `field` and `errorOf` also give an `Impossible`'s message, at the first of its fields that the form has. */
  form: Pick<ReturnType<typeof useForm<Values, unknown, string>>, 'values' | 'field' | 'set' | 'errorOf'>;
  start: MakerStart<Inputs>;
  /** Null while a field cannot be read. */
  inputs: Inputs | null;
  /** It follows the typing a moment later. Null while a field cannot be read. */
  made: Assembly | Impossible | null;
  /** The edge that was last tapped in the drawing, which is shown there in bold. */
  edge: string | null;
  chooseEdge: (name: string | null) => void;
}

/** Inputs that made something, and what they made. */
export interface Making<Inputs> {
  inputs: Inputs;
  setting: Setting;
  assembly: Assembly;
}

/** `Values` is flat: a field's name has no dots, and does not start with `cloth`. */
export interface MakerForm<Inputs, Values extends object> {
  /** Stored with each assembly and used in its link, so it never changes. */
  kind: string;
  title: string;
  /** One line on what it makes. */
  about: string;
  /** It is offered first in projects of these types. */
  suits: readonly ProjectType[];
  make: Maker<Inputs>;
  /** The width that its cloth usually has, if that is not the width of canvas. */
  usualWidth?: Record<UnitSystem, Length>;

  /** Every field that the form can have. An `Impossible` names its fields by these keys, or through `fieldOf`. */
  labels: Record<keyof Values & string, string>;
  fieldOf?: (input: string, values: Values) => string;
  valuesOf: (start: MakerStart<Inputs>) => Values;
  /** Runs at every keystroke. `make` runs only when the reader has found no problem. */
  read: (reader: FieldReader<Values>, values: Values, start: MakerStart<Inputs>) => Inputs;
  Fields: ComponentType<FieldsProps<Inputs, Values>>;

  /** Drawn until the measurements make something, and again if it changes. A dimension of no length shows only its name. */
  sketch?: (values: Values) => AssemblyDrawing;
  /** Other ways to see it, offered beside the plan. */
  views?: { label: string; View: ComponentType<Making<Inputs> & { width: number; height: number }> }[];
  /** The lines in the drawing that a tap chooses between. */
  edgesOf?: (making: Making<Inputs>) => { name: string; points: readonly Point[] }[];
  /** A page for the workshop. `codeOf` gives the code that a piece has in the project. */
  page?: (
    making: Making<Inputs>,
    about: { project: Project; codeOf: (piece: string) => string },
  ) => { name: string; html: string };
}

export type AnyMaker = MakerForm<unknown, Record<string, unknown>>;

/** Checks a maker against its own types, which the screen has no need to know. */
export const defineMaker = <Inputs, Values extends object>(maker: MakerForm<Inputs, Values>) =>
  maker as unknown as AnyMaker;
