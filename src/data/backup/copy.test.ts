import { openLoft } from '../../../test/loft';
import { withImage } from '../../../test/records/files';
import { healthOf } from './copy';

jest.mock('expo-crypto', () => ({}));
jest.mock('../../platform/log', () => ({ logError: jest.fn() }));
jest.mock('expo-localization', () => ({}));

async function smallLoft() {
  const loft = await openLoft();
  await loft.addPanels(await loft.addProject(), 3, { code: 'Zq1' });
  return { image: await loft.sqlite.serializeAsync(), environment: loft.database.environment };
}

test('an index that no longer matches its table is damage, which the quick check alone misses', async () => {
  const { image, environment } = await smallLoft();
  const find = `select (rootpage - 1) * page_size as at from sqlite_schema, pragma_page_size where name = ?`;
  const { at } = withImage(image, (native) => native.prepare(find).get('panels_by_code')).result;
  const altered = image.slice();
  altered[Buffer.from(image).indexOf('zq3', at) + 2]++;

  const quick = withImage(altered, (native) => native.prepare('pragma quick_check').get()).result;
  expect(quick.quick_check).toBe('ok');
  expect(await healthOf(image, environment)).toBe('sound');
  expect(await healthOf(altered, environment)).toBe('damaged');
});

test('a check reports in small steps, and cancelling it is not taken for damage', async () => {
  const { image, environment } = await smallLoft();
  const shares = [];
  await healthOf(image, environment, (share) => void shares.push(share));
  const steps = shares.slice(1).map((share, index) => share - shares[index]);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThanOrEqual(0.2);

  const cancelling = (share) => (share > 0.5 ? Promise.reject(new Error('Cancelled')) : undefined);
  await expect(healthOf(image, environment, cancelling)).rejects.toThrow('Cancelled');
});
