import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import type { Planning } from '../../stores/plans/planning';
import { Button, makeStyles, ProgressBar, SPACE } from '../../ui';

const Progress = observer(function Progress({ planning }: { planning: Planning }) {
  const { searching, progress } = planning;
  return (
    <ProgressBar
      label={searching ? 'Searching for a shorter layout' : undefined}
      value={planning.finished ? 1 : progress}
      color={searching ? 'accent' : 'edge'}
    />
  );
});

interface SearchBarProps {
  planning: Planning;
  saving: boolean;
  onSave: () => void;
}

/** The search's progress, Stop and Save. Nothing in it moves when the search ends under a thumb. */
export const SearchBar = observer(function SearchBar(props: SearchBarProps) {
  const { planning, saving, onSave } = props;
  const { searching, ready, finished, failed } = planning;
  const styles = useStyles();
  return (
    <>
      <Progress planning={planning} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          compact
          label={searching ? 'Stop' : finished ? 'Best fit' : 'Keep searching'}
          disabled={!ready || finished || saving}
          onPress={searching ? planning.stop : () => void planning.search()}
          style={styles.half}
        />
        <Button
          label="Save plan"
          busy={saving}
          disabled={!ready || failed}
          onPress={onSave}
          style={styles.half}
        />
      </View>
    </>
  );
});

const useStyles = makeStyles(() => ({
  buttons: { flexDirection: 'row', gap: SPACE.md },
  half: { flex: 1 },
}));
