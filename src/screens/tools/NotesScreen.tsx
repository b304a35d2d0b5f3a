import { NOTE_SECTIONS, NOTES } from '../../notes';
import { Row, Rows, Screen, Section } from '../../ui';
import { useGo } from '../routes';

export function NotesScreen() {
  const go = useGo();
  return (
    <Screen title="Reference notes" back>
      {NOTE_SECTIONS.map((section) => (
        <Section key={section} title={section}>
          <Rows>
            {NOTES.filter((note) => note.section === section).map(({ id, title, summary }) => (
              <Row
                key={id}
                title={title}
                subtitle={summary}
                chevron
                onPress={() => go.navigate('Note', { id })}
              />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
