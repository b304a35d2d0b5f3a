import { View } from 'react-native';
import { makeStyles, RADIUS, SIZE, SPACE, Text, Touch, useToast } from '../../ui';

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
      {/* A `Button` would grow with the text, and take room from every screen. */}
      <Touch aria-label="Leave the sample loft" onPress={leave} style={styles.leave}>
        <Text variant="label" color="accent" fixed>
          Leave
        </Text>
      </Touch>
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
  leave: {
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
