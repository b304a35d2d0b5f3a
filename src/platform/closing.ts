/** Asks before the app is closed, until the returned function is called. A phone gives no such chance. */
export const askBeforeClosing = (): (() => void) => () => undefined;
