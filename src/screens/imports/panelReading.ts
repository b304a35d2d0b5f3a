import { useMemo } from 'react';
import { NOTHING, type Unit } from '../../domain/lengths';
import { type Design, designPanels, isDesign, openDesign } from '../../files/designs';
import { Refusal } from '../../files/input';
import type { Units } from '../../files/sheets/cells';
import {
  byProject,
  type CutList,
  type CutListReading,
  openCutList,
  readCutList,
} from '../../files/sheets/cutList';
import { useUnits } from '../../ui';
import { useLoft } from '../common/loft';
import { type Input, listText } from './intake';
import { asRefusal, useReading } from './useReading';

export type OpenedPanels = { designs: Design[] } | { list: CutList; projects: Map<string, CutList> };

export interface PanelChoices {
  /** Overrules what a design declares. */
  unit?: Unit;
  units: Units;
  /** One project of a list that names several. */
  project?: string;
  addAllowance: boolean;
}

export const FIRST_CHOICES: PanelChoices = { units: {}, addAllowance: true };

export function openPanels(input: Input): OpenedPanels {
  const { files } = input;
  if (!files.some(isDesign)) {
    const list = openCutList(listText(input));
    return { list, projects: byProject(list) };
  }
  const designs = files.map((file) => {
    try {
      return openDesign(file);
    } catch (error) {
      throw files.length > 1 ? new Refusal(`${file.name}: ${asRefusal(error).message}`) : error;
    }
  });
  return { designs };
}

export const lacksUnit = (designs: readonly Design[], { unit }: PanelChoices) =>
  !unit && designs.some((design) => !design.unit);

export function usePanelReading(opened: OpenedPanels | undefined, choices: PanelChoices) {
  const { unitSystem, defaultSeamAllowance } = useLoft().settings;
  const { decimalMark } = useUnits();
  return useReading(
    useMemo(() => {
      if (!opened || ('designs' in opened && lacksUnit(opened.designs, choices))) return null;
      return (): CutListReading => {
        const { unit, units, project, addAllowance } = choices;
        if ('designs' in opened)
          return {
            ...designPanels(opened.designs, unit, unitSystem),
            badRows: [],
            bareNumbers: new Map(),
            usesDefaultAllowance: false,
          };
        const list = project === undefined ? undefined : opened.projects.get(project);
        return readCutList(list ?? opened.list, {
          units,
          decimalMark,
          unitSystem,
          defaultSeamAllowance: addAllowance ? defaultSeamAllowance : NOTHING,
        });
      };
    }, [opened, choices, unitSystem, defaultSeamAllowance, decimalMark]),
  );
}
