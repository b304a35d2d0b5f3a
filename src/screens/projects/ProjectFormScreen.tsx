import { observer } from 'mobx-react-lite';
import type { Project } from '../../data/schema';
import { PROJECT_TYPES, SAIL_TYPES, type ProjectDraft } from '../../domain/records';
import { projectProblems } from '../../domain/validation';
import { commands, type Command } from '../../stores/commands';
import { BelowTheFold, ChoiceChips, DateField, LengthField, More, TextField, useUnits } from '../../ui';
import { useForm } from '../common/form';
import { FormScreen } from '../common/FormFrames';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft } from '../common/loft';
import { useRunner } from '../common/run';
import { useGo, type ScreenProps } from '../routes';

const LABELS = {
  name: 'Name',
  type: 'Type',
  clientLabel: 'Client label',
  luff: 'Luff',
  foot: 'Foot',
  leech: 'Leech',
  dueDate: 'Due date',
  notes: 'Notes',
};

const EDGES = ['luff', 'foot', 'leech'] as const;

interface ProjectFormProps {
  project?: Project;
  isQuote?: boolean;
  thenBack?: boolean;
}

function ProjectForm({ project, isQuote = project?.isQuote, thenBack }: ProjectFormProps) {
  const what = isQuote ? 'quote' : 'project';
  const loft = useLoft();
  const go = useGo();
  const { run } = useRunner();
  const { system, entryFor } = useUnits();

  const form = useForm({
    labels: LABELS,
    initial: {
      name: project?.name ?? '',
      type: project?.type ?? 'Mainsail',
      clientLabel: project?.clientLabel ?? '',
      luff: entryFor('edge', project?.luff),
      foot: entryFor('edge', project?.foot),
      leech: entryFor('edge', project?.leech),
      dueDate: project?.dueDate ?? null,
      notes: project?.notes ?? '',
    },
    read(reader, values) {
      const draft: ProjectDraft = {
        ...values,
        luff: reader.optionalLength('luff'),
        foot: reader.optionalLength('foot'),
        leech: reader.optionalLength('leech'),
      };
      reader.check(projectProblems(draft, system));
      return draft;
    },
    save: (draft): Command<string | void> =>
      project ? commands.updateProject(project.id, draft) : commands.addProject(draft, { isQuote }),
  });

  const asksForEdges = SAIL_TYPES.includes(form.values.type) || EDGES.some((edge) => project?.[edge]);
  const edges = EDGES.map((edge) => <LengthField key={edge} {...form.field(edge)} kind="edge" />);

  function showSaved(newId: string | void) {
    if (newId && isQuote) loft.projects.show({ quotes: true });
    else if (newId) loft.projects.clearFilter();
    if (newId && thenBack) go.popTo('NewPanel', { projectId: newId });
    else if (newId) go.replace('Project', { id: newId });
    else if (project) go.popTo('Project', { id: project.id });
  }

  return (
    <FormScreen
      title={`${project ? 'Edit' : 'New'} ${what}`}
      form={form}
      onSaved={showSaved}
      remove={
        project && {
          label: `Delete ${what}`,
          run: async () => (await run(commands.deleteProject(project.id))) && (() => go.popToTop()),
        }
      }
    >
      <TextField {...form.field('name')} autoFocus={!project} placeholder="Sloop main" />
      <ChoiceChips {...form.field('type')} options={PROJECT_TYPES} />
      <TextField {...form.field('clientLabel')} autoCapitalize="words" />
      {asksForEdges && edges}
      <BelowTheFold>
        <DateField {...form.field('dueDate')} />
        <TextField {...form.field('notes')} multiline />
        {!asksForEdges && (
          <More hint="Luff, foot and leech" forceOpen={EDGES.some((edge) => form.values[edge].text)}>
            {edges}
          </More>
        )}
      </BelowTheFold>
    </FormScreen>
  );
}

export const NewProjectScreen = ({ route }: ScreenProps<'NewProject'>) => (
  <ProjectForm thenBack={route.params?.thenBack} />
);

export const NewQuoteScreen = () => <ProjectForm isQuote />;

export const EditProjectScreen = observer(function EditProjectScreen({ route }: ScreenProps<'EditProject'>) {
  const live = useLive('projectById', route.params.id);
  return live.value ? <ProjectForm project={live.value} /> : <NotLoaded live={live} what="Project" />;
});
