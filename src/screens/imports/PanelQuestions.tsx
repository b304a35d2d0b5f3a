import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { formatAllowance } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { CutList, CutListReading } from '../../files/sheets/cutList';
import { List, PickerField, Row, Sheet, Toggle } from '../../ui';
import { useLoft } from '../common/loft';
import type { PanelChoices } from './panelReading';
import { UnitQuestions } from './UnitQuestions';

interface QuestionProps {
  choices: PanelChoices;
  choose: (change: Partial<PanelChoices>) => void;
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
