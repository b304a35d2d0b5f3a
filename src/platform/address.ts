let forgotten = false;

/** Has the next navigator start on the dashboard. */
export function forgetAddress(): void {
  forgotten = true;
}

/** True once after each `forgetAddress`, since a phone goes on reporting the link that launched the app. */
export function wasAddressForgotten(): boolean {
  const was = forgotten;
  forgotten = false;
  return was;
}

/** Shows this path again after a Back that was refused. A phone shows no address. */
export function restoreAddress(_path: string): void {}
