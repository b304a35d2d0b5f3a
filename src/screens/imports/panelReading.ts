import { useMemo } from 'react';
import { NOTHING } from '../../domain/lengths';
import { isDesign } from '../../files/designs';
import type { InputFile } from '../../files/input';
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
import { useReading } from './useReading';

export type OpenedPanels = { drawings: InputFile[] } | { list: CutList; projects: Map<string, CutList> };

export interface PanelChoices {
  units: Units;
  /** One project of a list that names several. */
  project?: string;
  addAllowance: boolean;
}

export const FIRST_CHOICES: PanelChoices = { units: {}, addAllowance: true };

export function openPanels(input: Input): OpenedPanels {
  if (input.files.some(isDesign)) return { drawings: input.files };
  const list = openCutList(listText(input));
  return { list, projects: byProject(list) };
}

export function usePanelReading(opened: OpenedPanels | undefined, choices: PanelChoices) {
  const { unitSystem, defaultSeamAllowance } = useLoft().settings;
  const { decimalMark } = useUnits();
  return useReading(
    useMemo(() => {
      if (!opened || 'drawings' in opened) return null;
      return (): CutListReading => {
        const { units, project, addAllowance } = choices;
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
