import { View } from 'react-native';
import { Button, makeStyles, SPACE, Text, useToast } from '../../ui';

export function SampleNotice({ onLeave }: { onLeave: () => void }) {
  const styles = useStyles();
  const toast = useToast();
  function leave() {
    // Its Undo belongs to the sample.
    toast.dismiss();
    onLeave();
  }
  return (
    <View style={styles.notice}>
      <View style={styles.words}>
        <Text variant="label" fixed>
          Sample loft
        </Text>
        <Text variant="caption" fixed color="text">
          Changes are not kept
        </Text>
      </View>
      <Button variant="secondary" compact label="Leave" name="Leave the sample loft" onPress={leave} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.warningTint,
  },
  words: { flex: 1 },
}));
