import { act, renderHook } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useKeyboardHeight } from './keyboard';

const send = (name, height) =>
  act(() => {
    for (const [event, listener] of KeyboardEvents.addListener.mock.calls)
      if (event === name) listener({ height });
  });

it.each([
  ['as it starts to move', 'keyboardWillShow', 'keyboardWillHide'],
  ['when it comes and goes unannounced', 'keyboardDidShow', 'keyboardDidHide'],
])('follows the keyboard %s', async (_, show, hide) => {
  const { result } = await renderHook(useKeyboardHeight);
  await send(show, 300);
  expect(result.current).toBe(300);
  await send(hide, 0);
  expect(result.current).toBe(0);
});
