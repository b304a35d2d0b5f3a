/** The address that a printed QR code holds for one of the app's paths. */
export const linkTo = (path: string) => `sailloft://${path}`;
