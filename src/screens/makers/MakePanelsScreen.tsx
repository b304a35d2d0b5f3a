import { partition } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { Row, Rows, Screen, Section } from '../../ui';
import { NotLoaded } from '../common/Loaded';
import { useLive } from '../common/loft';
import { useGo, type ScreenProps } from '../routes';
import type { AnyMaker } from './maker';
import { MAKERS } from './makers';

export const MakePanelsScreen = observer(function MakePanelsScreen({ route }: ScreenProps<'MakePanels'>) {
  const { projectId } = route.params;
  const go = useGo();
  const live = useLive('projectById', projectId);
  const project = live.value;
  if (!project) return <NotLoaded live={live} what="Project" />;

  const [suited, others] = partition(MAKERS, ({ suits }) => suits.includes(project.type));
  const rowOf = ({ kind, title, about }: AnyMaker) => (
    <Row
      key={kind}
      title={title}
      subtitle={about}
      chevron
      onPress={() => go.navigate('NewAssembly', { projectId, kind })}
    />
  );
  return (
    <Screen title="Make panels" subtitle={project.name} back typing={false}>
      <Rows>{(suited.length ? suited : others).map(rowOf)}</Rows>
      {suited.length > 0 && others.length > 0 && (
        <Section title="Something else">
          <Rows>{others.map(rowOf)}</Rows>
        </Section>
      )}
    </Screen>
  );
});
