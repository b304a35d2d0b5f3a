import { observer } from 'mobx-react-lite';
import type { Launcher } from '../../stores/launcher';
import { Button, EmptyState, Screen, Text } from '../../ui';

export const LaunchScreen = observer(function LaunchScreen({ launcher }: { launcher: Launcher }) {
  const { launch } = launcher;
  if (launch.state === 'opening') return null;
  return (
    <Screen title="Sail Loft">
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
      {launch.state === 'unreadable' && (
        <EmptyState
          icon="warning"
          title="Couldn't open the loft's records"
          message="Nothing has been changed."
        >
          <Text variant="detail" center>
            {launch.cause}
          </Text>
          <Button label="Try again" onPress={launcher.open} />
        </EmptyState>
      )}
    </Screen>
  );
});
