import { useMemo, useState, type ReactNode } from 'react';
import type { Unit } from '../../../domain/lengths';
import type { PanelDraft } from '../../../domain/records';
import { designPanels, openDesign } from '../../../files/designs';
import type { InputFile, Refusal } from '../../../files/input';
import { Button, Segmented, useUnits } from '../../../ui';
import { asRefusal } from '../useReading';

export interface DrawingActions {
  addFile: () => void;
  /** Drops the files, when the person cancels the reading. */
  cancel: () => void;
}

export interface Drawings {
  /** It always has a value, because `preview` shows the progress of the reading. */
  reading: {
    value: { drafts: PanelDraft[]; notices: string[]; badRows: never[] };
    refusal?: Refusal;
    busy: boolean;
  };
  /** What the person must do before the panels can be added, as the label of the button that adds them. */
  waitsFor: string | undefined;
  /** The drawing and its questions, which stand above the panels. */
  preview: ReactNode;
}

const NO_PANELS = { drafts: [], notices: [], badRows: [] };

/** Reads the drawings that were picked. It gives nothing while `files` is undefined. */
export function useDrawings(files: InputFile[] | undefined, actions: DrawingActions): Drawings | undefined {
  const { system } = useUnits();
  const [chosen, choose] = useState<{ files?: InputFile[]; unit?: Unit }>({});
  const unit = chosen.files === files ? chosen.unit : undefined;
  const read = useMemo(() => {
    try {
      const designs = files?.map(openDesign) ?? [];
      if (!unit && designs.some((design) => !design.unit)) return { lacksUnit: true };
      return { value: { ...designPanels(designs, unit, system), badRows: [] }, unit: designs[0]?.unit };
    } catch (error) {
      return { refusal: asRefusal(error) };
    }
  }, [files, unit, system]);
  if (!files) return undefined;
  return {
    reading: { value: read.value ?? NO_PANELS, refusal: read.refusal, busy: false },
    waitsFor: read.lacksUnit ? 'Choose the unit first' : undefined,
    preview: (
      <>
        <Button variant="quiet" compact icon="file" label="Add another file" onPress={actions.addFile} />
        <Segmented<Unit>
          label="Unit of the drawing"
          hint={read.lacksUnit ? 'The drawing does not say.' : 'Check the sizes.'}
          options={['mm', 'cm', 'm', 'in', 'ft']}
          value={unit ?? read.unit ?? null}
          onChange={(next) => choose({ files, unit: next })}
        />
      </>
    ),
  };
}
