/** On a phone, the system installs and updates the app. */
export function keepInstalled(): void {}
