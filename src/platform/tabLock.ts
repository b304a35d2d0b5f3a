/** Resolves once nothing else has the records open. A phone runs only one copy of the app. */
export const waitForOtherTabs = (_onWaiting: () => void): Promise<void> => Promise.resolve();
