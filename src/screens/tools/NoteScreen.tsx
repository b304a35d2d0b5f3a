import { NOTES } from '../../notes';
import { NOTE_BODIES } from '../../notes/bodies';
import { Button, EmptyState, Screen, Text } from '../../ui';
import type { ScreenProps } from '../routes';
import { Markdown } from './Markdown';

export function NoteScreen({ route, navigation }: ScreenProps<'Note'>) {
  const note = NOTES.find(({ id }) => id === route.params.id);
  if (!note)
    return (
      <Screen title="Reference notes" back>
        <EmptyState icon="notes" title="Note not found">
          <Button label="See all notes" onPress={() => navigation.popTo('Notes')} />
        </EmptyState>
      </Screen>
    );
  return (
    <Screen title={note.title} subtitle={note.section} back>
      <Text color="secondary">{note.summary}</Text>
      <Markdown text={NOTE_BODIES[note.id]} />
    </Screen>
  );
}
