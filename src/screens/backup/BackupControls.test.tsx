import { usePhone } from '../../../test/records/phone';

import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, sees } from '../../../test/screens';
import { Screen, UiProvider } from '../../ui';
import { LoftProvider } from '../common/LoftProvider';
import { BackupControls } from './BackupControls';

let phone;
usePhone((made) => (phone = made));

beforeEach(async () => {
  await phone.start();
  await phone.addProject('Jib');
  await render(
    <UiProvider>
      <LoftProvider loft={phone.loft}>
        <NavigationContainer>
          <Screen title="Settings">
            <BackupControls launcher={phone.launcher} />
          </Screen>
        </NavigationContainer>
      </LoftProvider>
    </UiProvider>,
  );
});

it('says that iOS copies the records to iCloud, and that Android does not', async () => {
  await sees(Platform.OS === 'ios' ? /If iCloud Backup is on/ : /kept only on this device/);
});

it('counts a backup to a folder without a question', async () => {
  await press('Back up');
  await sees(/Last backup saved/);
});

it("counts a shared backup only on the person's word", async () => {
  await press('Share a backup');
  await press('No');
  await sees('No backup was saved');
  expect(screen.queryByText(/Last backup saved/)).toBeNull();

  await press('Share a backup');
  await press('Yes, I saved it');
  await sees(/Last backup saved/);
});
