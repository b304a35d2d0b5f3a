import { delay } from 'es-toolkit/promise';
import { device } from '../../test/expoSqlite';
import { usePhone } from '../../test/records/phone';

let phone;
usePhone((made) => (phone = made));

test('the daily snapshot stops checking its copy while the records are in use', async () => {
  await phone.start();
  await phone.addProject('Jib');
  const { database } = phone.loft;
  const events = [];
  async function slowRead() {
    for (let turn = 0; turn < 20; turn++) await delay(0);
    events.push('read');
  }
  device.onStatement = (source) => {
    if (source.includes('quick_check')) void database.read(slowRead);
    if (source.includes('integrity_check')) events.push('check');
  };
  expect(await phone.backups.takeDaily(database)).toBe('kept');
  expect(events.slice(0, 2)).toEqual(['read', 'check']);
});
