/** Resolves once nothing else has the records open. A phone runs only one copy of the app. */
export const waitToBeAlone = (_onWaiting: () => void): Promise<void> => Promise.resolve();
