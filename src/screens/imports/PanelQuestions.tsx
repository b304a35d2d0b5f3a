import { observer } from 'mobx-react-lite';
import { formatAllowance } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { type CutListReading, PARTINGS } from '../../files/sheets/cutList';
import type { OpenedList } from '../../files/sheets/open';
import { HEM_PLACES } from '../../files/sheets/panelSizes';
import { Segmented, Toggle } from '../../ui';
import { useLoft } from '../common/loft';
import { ListQuestions } from './ListQuestions';
import { FIRST_CHOICES, type PanelChoices } from './panelReading';
import { PickOne } from './PickOne';

interface PanelQuestionsProps {
  list: OpenedList;
  reading: CutListReading | undefined;
  choices: PanelChoices;
  choose: (change: Partial<PanelChoices>) => void;
}

const PARTING_WORDS = {
  project: { label: 'Take the rows of', title: 'Projects in the list' },
  material: { label: 'Take the panels in', title: 'Materials in the list' },
};

const UNIT_LABELS = { size: 'Unit of width and length', allowance: 'Unit of seam allowance' };

export const PanelQuestions = observer(function PanelQuestions(props: PanelQuestionsProps) {
  const { reading, choices, choose } = props;
  const { defaultSeamAllowance, unitSystem } = useLoft().settings;
  return (
    <ListQuestions
      {...props}
      unitLabels={UNIT_LABELS}
      onSheet={(sheet) => choose({ ...FIRST_CHOICES, sheet, project: undefined, material: undefined })}
    >
      {PARTINGS.map((parting) => {
        const [parts, chosen] = [[...(reading?.parts[parting] ?? [])], choices[parting]];
        const shown = (name: string) => name || `No ${parting}`;
        return (
          (parts.length > 1 ||
            (chosen !== undefined && reading?.layout.columns.some(({ field }) => field === parting))) && (
            <PickOne
              key={parting}
              {...PARTING_WORDS[parting]}
              options={parts.map(([value, rows]) => ({
                value,
                title: shown(value),
                subtitle: countOf(rows, 'row'),
              }))}
              shown={chosen === undefined ? null : shown(chosen)}
              value={chosen}
              placeholder={`Every ${parting} in the list`}
              onChange={(name) => choose({ [parting]: name })}
              onClear={() => choose({ [parting]: undefined })}
            />
          )
        );
      })}
      {reading?.hasHems && (
        <Segmented
          label="The hem goes on"
          options={HEM_PLACES}
          value={choices.hemPlace ?? 'All edges'}
          onChange={(hemPlace) => choose({ hemPlace })}
        />
      )}
      {reading?.usesDefaultAllowance && defaultSeamAllowance > 0 && (
        <Toggle
          label={`Add ${formatAllowance(defaultSeamAllowance, unitSystem)} seam allowance`}
          hint="Where the list gives none. Turn it off for cut sizes."
          value={choices.addAllowance}
          onChange={(addAllowance) => choose({ addAllowance })}
        />
      )}
    </ListQuestions>
  );
});
