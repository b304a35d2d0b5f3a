import { render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { fill, find, press, sees } from '../../../test/screens';
import { App } from '../../App';
import * as files from '../../platform/files';
import { readLog } from '../../platform/log';
import { writeLogText } from '../../platform/logStorage';
import { logUncaughtErrors } from '../../platform/uncaught';
import * as status from '../../ui/status';

beforeEach(() => {
  new Directory(Paths.document).create({ idempotent: true });
  writeLogText('');
});
afterEach(() => jest.restoreAllMocks());

test('a screen that throws gives its details, the log to share, and a way back to the same records', async () => {
  const shareFile = jest.spyOn(files, 'shareFile').mockResolvedValue();
  await render(<App />);
  await press('Settings');
  await press('Share the error log');
  await sees('No errors have been logged');
  await press('Back');

  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(status, 'Stepper').mockImplementation(() => {
    throw new RangeError('No step for Heron');
  });
  await press('Add project');
  await fill({ Name: 'Heron' });
  await press('Save');
  await sees("This screen couldn't be shown");
  await press('Details');
  await sees(/^RangeError\s+at /);
  await press('Share the error log');
  await screen.findByText('Details');
  expect(shareFile.mock.lastCall[1]).toMatch(/^Sail Loft \d[^]*Drawing a screen\nRangeError/);
  expect(shareFile.mock.lastCall[1]).not.toContain('Heron');

  await press('Back to the loft');
  await press('Projects', 'tab');
  await find('button', /^Heron/);
});

test('a backup can still be made when the dashboard itself throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(status, 'StatusMark').mockImplementation(() => {
    throw new RangeError('No mark');
  });
  await render(<App />);
  await sees("This screen couldn't be shown");
  await press('Settings');
  await find('button', 'Back up');
});

test("an uncaught error is logged before React Native's own handler ends the app", () => {
  const original = ErrorUtils.getGlobalHandler();
  const logged = [];
  ErrorUtils.setGlobalHandler((_, isFatal) => logged.push(isFatal, readLog()));
  logUncaughtErrors();
  ErrorUtils.getGlobalHandler()(new TypeError('Wrong'), true);
  ErrorUtils.setGlobalHandler(original);
  expect(logged).toEqual([true, expect.stringContaining('Uncaught error\nTypeError')]);
});
