import { useAsk, type Choice } from '../../ui';

type MenuItem = Omit<Choice<unknown>, 'value'> & { onPress: () => unknown };

/** A sheet of actions, within reach of a thumb. The chosen one runs once the sheet has closed. */
export function useMenu() {
  const ask = useAsk();
  return async (title: string, items: (MenuItem | false)[]) => {
    const choices = items.flatMap((item) =>
      item ? [{ tone: 'secondary' as const, ...item, value: item }] : [],
    );
    (await ask({ title, choices }))?.onPress();
  };
}
