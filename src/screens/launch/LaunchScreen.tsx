import { observer } from 'mobx-react-lite';
import { ActivityIndicator } from 'react-native';
import type { Launcher } from '../../stores/launcher';
import { Banner, Button, EmptyState, Screen, useTheme } from '../../ui';
import { Recovery } from '../backup/onDemand';

export const LaunchScreen = observer(function LaunchScreen({ launcher }: { launcher: Launcher }) {
  const { colors } = useTheme();
  const { launch } = launcher;
  if (launch.state === 'opening') return null;
  return (
    <Screen
      title="Sail Loft"
      footer={launch.state === 'unreadable' && <Button label="Try again" onPress={launcher.open} />}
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
      {launch.state === 'unreadable' && (
        <>
          <Banner
            tone="danger"
            message="Couldn't open the loft's records"
            detail={`Nothing has been changed.\n${launch.cause}`}
          />
          <Recovery launcher={launcher} />
        </>
      )}
    </Screen>
  );
});
