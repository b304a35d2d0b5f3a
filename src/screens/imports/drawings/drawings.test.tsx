import { fireEvent, render, screen } from '@testing-library/react-native';
import { file } from '../../../../test/drawings';
import { box, dxf, lines, lwpolyline } from '../../../../test/dxf';
import { Text, UiProvider, UnitsProvider } from '../../../ui';
import { useDrawings } from './useDrawings';

const PATIENCE = { timeout: 20_000 };
const see = (text) => screen.findByText(text, {}, PATIENCE);

function Preview({ files }) {
  const { reading, waitsFor, preview } = useDrawings(files, { addFile() {}, cancel() {} });
  const codes = reading.value.drafts.map(({ code }) => code).join();
  return (
    <>
      {preview}
      <Text>{reading.busy ? 'Busy' : (waitsFor ?? `Adds ${codes}`)}</Text>
    </>
  );
}

test('nothing is added until the border is answered, and what cannot be cut is tapped out', async () => {
  const bowTie = [
    [1100, 100],
    [1900, 900],
    [1900, 100],
    [1100, 800],
  ];
  const files = [
    file(dxf([lines(box(0, 0, 2000, 1000)), lwpolyline(box(100, 100, 800, 800)), lwpolyline(bowTie)])),
  ];
  await render(
    <UiProvider>
      <UnitsProvider value={{ system: 'metric' }}>
        <Preview files={files} />
      </UnitsProvider>
    </UiProvider>,
  );
  await see('Answer the question first');
  await fireEvent.press(screen.getByRole('radio', { name: 'A border' }));
  await see('Leave out what cannot be cut');

  const picture = screen.getByRole('img');
  await fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 224 } } });
  async function touch(locationX, locationY, movedBy) {
    await fireEvent(picture, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
    const nativeEvent = { locationX, locationY, pageX: 0, pageY: movedBy };
    await fireEvent(picture, 'responderRelease', { nativeEvent, preventDefault() {} });
  }
  // One point is 10 mm, after a margin of 12. The first touch is a scroll over the square.
  await touch(60, 60, 40);
  await touch(195, 62, 0);
  await see('Adds P1');
});
