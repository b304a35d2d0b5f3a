import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { formatAllowance } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { Design } from '../../files/designs';
import type { CutList, CutListReading } from '../../files/sheets/cutList';
import { Button, List, PickerField, Row, Segmented, Sheet, Toggle } from '../../ui';
import { useLoft } from '../common/loft';
import { lacksUnit, type PanelChoices } from './panelReading';
import { SIZE_UNITS, UnitQuestions } from './UnitQuestions';

interface QuestionProps {
  choices: PanelChoices;
  choose: (change: Partial<PanelChoices>) => void;
}

export function DesignQuestions(props: QuestionProps & { designs: Design[]; onAddFile: () => void }) {
  const { designs, choices, choose, onAddFile } = props;
  const declared = [...new Set(designs.map(({ unit }) => unit))];
  const hint = lacksUnit(designs, choices)
    ? 'The drawing does not say.'
    : declared.includes(undefined)
      ? 'Check the sizes.'
      : `Drawn in ${declared.join(' and ')}. Check the sizes.`;
  return (
    <>
      <Button variant="quiet" compact icon="file" label="Add another file" onPress={onAddFile} />
      <Segmented
        label="Unit of the drawing"
        hint={hint}
        options={declared.includes('yd') ? [...SIZE_UNITS, 'yd'] : SIZE_UNITS}
        value={choices.unit ?? (declared.length === 1 ? declared[0] : null) ?? null}
        onChange={(unit) => choose({ unit })}
      />
    </>
  );
}

const shownName = (name: string) => name || 'No project';

function ProjectField({ projects, choices, choose }: QuestionProps & { projects: Map<string, CutList> }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label="Take the rows of"
        value={choices.project === undefined ? null : shownName(choices.project)}
        placeholder={`All ${countOf(projects.size, 'project')} in the list`}
        onPress={() => setPicking(true)}
        onClear={() => choose({ project: undefined })}
      />
      {picking && (
        <Sheet title="Projects in the list" scroll={false} onClose={() => setPicking(false)}>
          <List
            items={[...projects]}
            keyOf={([name]) => name}
            renderItem={([name, { rows }]) => (
              <Row
                title={shownName(name)}
                subtitle={countOf(rows.length, 'row')}
                selected={name === choices.project}
                onPress={() => {
                  setPicking(false);
                  choose({ project: name });
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

export const ListQuestions = observer(function ListQuestions(
  props: QuestionProps & { projects: Map<string, CutList>; reading: CutListReading | undefined },
) {
  const { projects, reading, choices, choose } = props;
  const { defaultSeamAllowance, unitSystem } = useLoft().settings;
  return (
    <>
      {projects.size > 1 && <ProjectField {...{ projects, choices, choose }} />}
      <UnitQuestions
        bareNumbers={reading?.bareNumbers}
        labels={{ size: 'Unit of width and length', allowance: 'Unit of seam allowance' }}
        units={choices.units}
        onChange={(units) => choose({ units })}
      />
      {reading?.usesDefaultAllowance && defaultSeamAllowance > 0 && (
        <Toggle
          label={`Add ${formatAllowance(defaultSeamAllowance, unitSystem)} seam allowance`}
          hint="Where the list gives none. Turn it off for cut sizes."
          value={choices.addAllowance}
          onChange={(addAllowance) => choose({ addAllowance })}
        />
      )}
    </>
  );
});
