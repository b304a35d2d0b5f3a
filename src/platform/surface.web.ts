import type * as Phone from './surface';

const ROOT_PX = 16;

/** react-native-web passes on CSS that React Native's types do not know. */
const css = (style: Record<string, string>): object => style;

export const textSize: typeof Phone.textSize = (points, leading, mostScale) =>
  css({ fontSize: `min(${points / ROOT_PX}rem, ${points * mostScale}px)`, lineHeight: String(leading) });

let textScale: number | undefined;

/** Read once, because asking makes the browser work out its styles. */
export const useTextScale = () =>
  (textScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PX);

export const describedBy: typeof Phone.describedBy = (id, message, invalid) => ({
  'aria-describedby': message ? id : undefined,
  'aria-invalid': invalid,
});

export const announce: typeof Phone.announce = () => {};

export const fieldProps = { 'data-field': true };

export const coveredSheetProps = { 'aria-hidden': true };
