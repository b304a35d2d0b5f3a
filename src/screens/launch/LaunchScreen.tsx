import { observer } from 'mobx-react-lite';
import { ActivityIndicator } from 'react-native';
import type { Launcher } from '../../stores/launcher';
import { Banner, Button, EmptyState, Screen, Text, useTheme } from '../../ui';
import { Recovery, StoppedUpgrade } from '../backup/onDemand';

const TROUBLES = {
  upgradeBlocked: {
    tone: 'warning',
    message: "Couldn't keep a copy before the update",
    detail: 'The update has not run. Your records are whole, and nothing has been changed.',
  },
  upgradeFailed: {
    tone: 'warning',
    message: "Couldn't update the records for this version",
    detail: 'The update was taken back. Your records are whole, as they were before it.',
  },
  unreadable: {
    tone: 'danger',
    message: "Couldn't open the loft's records",
    detail: 'Nothing has been deleted.',
  },
} as const;

export const LaunchScreen = observer(function LaunchScreen({ launcher }: { launcher: Launcher }) {
  const { colors } = useTheme();
  const { launch } = launcher;
  if (launch.state === 'opening') return null;
  return (
    <Screen
      title="Sail Loft"
      footer={'cause' in launch && <Button label="Try again" onPress={launcher.open} />}
    >
      {launch.state === 'elsewhere' && (
        <EmptyState
          icon="copy"
          title="Already open in another tab"
          message="Only one tab can use the loft's records. Close the other one, and this tab carries on by itself."
        />
      )}
      {launch.state === 'newer' && (
        <EmptyState
          icon="info"
          title="Update the app to open these records"
          message="They were saved by a newer version of Sail Loft. Nothing has been changed."
        />
      )}
      {launch.state === 'upgrading' && (
        <EmptyState
          picture={<ActivityIndicator aria-label="Updating" size="large" color={colors.accent} />}
          title="Updating the records"
          message="This happens once, for the new version. A snapshot is kept first."
        />
      )}
      {'cause' in launch && (
        <>
          <Banner {...TROUBLES[launch.state]} />
          <Text variant="detail" selectable>
            Cause: {launch.cause}
          </Text>
          {launch.state === 'unreadable' ? (
            <Recovery launcher={launcher} />
          ) : (
            <StoppedUpgrade launcher={launcher} trouble={launch.state} />
          )}
        </>
      )}
    </Screen>
  );
});
