import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { IMPERIAL_UNIT, lengthEntry, mm, readEntry } from '../../domain/lengths';
import { LengthField, Screen, UiProvider, UnitsProvider } from '..';

async function open({ system = 'imperial', kind = 'size', length = null } = {}) {
  const onChange = jest.fn();

  function Form() {
    const [remembered, remember] = useState('mm');
    const unitFor = () => (system === 'metric' ? remembered : IMPERIAL_UNIT[kind]);
    const [first, setFirst] = useState(lengthEntry(length, unitFor()));
    const [second, setSecond] = useState(lengthEntry(null, unitFor()));
    const change = (entry) => {
      setFirst(entry);
      onChange(readEntry(entry, '.'));
    };
    return (
      <UnitsProvider value={{ system, decimalMark: '.', unitFor, rememberUnit: (_, unit) => remember(unit) }}>
        <Screen title="Form">
          <LengthField label="First" kind={kind} value={first} onChange={change} />
          <LengthField label="Second" kind={kind} value={second} onChange={setSecond} />
        </Screen>
      </UnitsProvider>
    );
  }

  await render(<Form />, { wrapper: UiProvider });
  await fireEvent(field(), 'focus');
  return () => onChange.mock.lastCall[0];
}

const field = (label = 'First') => screen.getByLabelText(label);
const type = (text, label) => fireEvent.changeText(field(label), text);
const press = (name) => fireEvent.press(screen.getAllByRole('button', { name })[0]);

test('feet, inches and a fraction are typed without leaving the number pad', async () => {
  const reading = await open({ kind: 'edge' });
  expect(field()).toHaveProp('inputMode', 'decimal');
  await type('29');
  await press('ft');
  await type(`${field().props.value}6`);
  await press('5/16');
  expect(screen.getByText('= 29 ft 6 5/16 in')).toBeOnTheScreen();
  expect(reading().length).toBe(mm(8999.5375));
});

test.each([
  ['', '5/8', '5/8'],
  ['54', '1/2', '54 1/2'],
  ['54 1/2', '3/4', '54 3/4'],
  ['54-1/2', '3/4', '54 3/4'],
  ['54½', '3/4', '54 3/4'],
  ['54.5', '1/4', '54 1/4'],
  ['4 ft 6 in', '1/2', '4 ft 6 1/2 in'],
  ['1 yd ', '1/2', '1 1/2 yd'],
  ['4 ft ', '1/2', '4 ft 1/2'],
  ['12 ft ', 'yd', '12 yd '],
  ['', 'ft', ''],
])('“%s” and the %s key give “%s”', async (text, key, expected) => {
  await open();
  await type(text);
  await press(key);
  expect(field()).toHaveDisplayValue(expected, { normalizer: (value) => value });
});

test('the keys follow the focus', async () => {
  await open();
  await fireEvent(field('Second'), 'focus');
  await fireEvent(field(), 'blur');
  await press('1/2');
  expect(field('Second')).toHaveDisplayValue('1/2');
  await fireEvent(field('Second'), 'blur');
  expect(screen.queryByRole('button', { name: '1/2' })).toBeNull();
});

test('unreadable text is an error once the field is left', async () => {
  await open();
  await type('12abc');
  expect(screen.queryByText(/not a unit/)).toBeNull();
  await fireEvent(field(), 'blur');
  expect(screen.getByText('“abc” is not a unit of length')).toBeOnTheScreen();
});

test('a typed number takes the chosen unit, and an empty field follows it', async () => {
  const reading = await open({ system: 'metric' });
  await type('137,2');
  await press('mm, change unit');
  expect(reading().length).toBe(mm(1372));
  expect(screen.getByText('= 1,372 mm')).toBeOnTheScreen();
  await type('5', 'Second');
  expect(screen.getByText('= 50 mm')).toBeOnTheScreen();
});

test('a stored length keeps its value as the unit cycles', async () => {
  const reading = await open({ system: 'metric', length: mm(1372) });
  for (const [unit, text] of Object.entries({ mm: '137.2', cm: '1.372', m: '1372' })) {
    await press(`${unit}, change unit`);
    expect(field()).toHaveDisplayValue(text);
    expect(reading().length).toBe(mm(1372));
  }
});

test('a number that could be metres or millimetres is asked about, and settled with one tap', async () => {
  const reading = await open({ system: 'metric', kind: 'stock' });
  await press('m');
  await type('300');
  expect(screen.getByText('300 mm or 300 m?')).toBeOnTheScreen();
  await press('300 mm');
  expect(reading().length).toBe(mm(300));
});
