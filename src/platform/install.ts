/** On a phone, the system installs and updates the app. */
export function keepInstalled(): void {}

/** Whether the system may clear the records when it is short of space. A phone never does. */
export const mayBeCleared = (): Promise<boolean> => Promise.resolve(false);
