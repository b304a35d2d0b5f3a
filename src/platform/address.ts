/** Has the next navigator start on the dashboard. A phone keeps no address to forget. */
export function forgetAddress(): void {}
