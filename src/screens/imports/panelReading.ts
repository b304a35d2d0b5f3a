import { useMemo } from 'react';
import { NOTHING } from '../../domain/lengths';
import { isDesign } from '../../files/designs';
import type { InputFile } from '../../files/input';
import { type CutListChoices, readCutList } from '../../files/sheets/cutList';
import { type OpenedList, sheetOf } from '../../files/sheets/open';
import { CUT_LIST } from '../../files/sheets/panelFields';
import { NO_CHOICES } from '../../files/sheets/rows';
import type { Progress } from '../../longWork';
import { useUnits } from '../../ui';
import { useLoft } from '../common/loft';
import { type Input, openInput } from './intake';
import { useReading } from './useReading';

export interface PanelChoices extends CutListChoices {
  addAllowance: boolean;
}

export const FIRST_CHOICES: PanelChoices = { ...NO_CHOICES, addAllowance: true };

export const openPanels = async (
  input: Input,
  progress: Progress,
): Promise<{ drawings?: InputFile[]; list?: OpenedList }> =>
  input.files.some(isDesign)
    ? { drawings: input.files }
    : { list: await openInput(input, CUT_LIST, progress) };

export function usePanelReading(list: OpenedList | undefined, choices: PanelChoices) {
  const { unitSystem, defaultSeamAllowance: usual } = useLoft().settings;
  const { decimalMark } = useUnits();
  return useReading(
    useMemo(() => {
      if (!list) return null;
      const defaultSeamAllowance = choices.addAllowance ? usual : NOTHING;
      const options = { ...choices, decimalMark, unitSystem, defaultSeamAllowance };
      return (progress: Progress) => readCutList(sheetOf(list, choices.sheet), options, progress);
    }, [list, choices, unitSystem, usual, decimalMark]),
  );
}
