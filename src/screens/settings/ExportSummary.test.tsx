import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { openLoft } from '../../../test/loft';
import { press, sees } from '../../../test/screens';
import { printHtml } from '../../platform/print';
import { Loft } from '../../stores/loft';
import { Screen, UiProvider } from '../../ui';
import { LoftProvider } from '../common/LoftProvider';
import { ExportSummary } from './ExportSummary';

jest.mock('../../platform/print', () => ({ printHtml: jest.fn() }));
jest.mock('../../platform/log');

const printed = () => printHtml.mock.calls.map(([, name]) => name.replace(/^.*?\d{4}-\d\d-\d\d/, ''));

/** Each job's long notes nearly fill a part. */
async function exportEverything(jobCount) {
  printHtml.mockReset();
  const records = await openLoft();
  for (let job = 0; job < jobCount; job++)
    await records.addPanels(await records.addProject(), 40, { notes: 'n'.repeat(4000) });
  await render(
    <UiProvider>
      <LoftProvider loft={new Loft(records.database)}>
        <NavigationContainer>
          <Screen title="Settings">
            <ExportSummary />
          </Screen>
        </NavigationContainer>
      </LoftProvider>
    </UiProvider>,
  );
  await press('Export PDF summary');
  await press('Everything');
  return records;
}

test('a part can be made again after a failure or a closed share sheet', async () => {
  await exportEverything(2);
  await press('Save part 1');
  await sees('Part 2 of 2');
  await press('Save part 1 again');
  await sees('Part 2 of 2');
  printHtml.mockRejectedValueOnce(new Error('The operation was timed out'));
  await press('Save part 2');
  await sees("Couldn't make part 2");
  await press('Save part 2');
  await sees('That was the last part');
  await press('Done');
  expect(printed()).toEqual([1, 1, 2, 2].map((number) => `, part ${number} of 2`));
});

test('no part is printed from records that have changed since the first', async () => {
  const records = await exportEverything(2);
  await press('Save part 1');
  await sees('Part 2 of 2');
  await records.addProject();
  await press('Save part 2');
  await sees(/The records have changed/);
  expect(printed()).toEqual([', part 1 of 2']);
  expect(screen.queryByRole('progressbar')).toBeNull();
});
