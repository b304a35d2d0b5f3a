import { tidyLine } from './text';

const LONGEST = 4;

/** Letters stand clear of the figure, as in `kr 120.00`, and a sign does not. */
export function currencyOf(typed: string): string {
  const sign = tidyLine(typed);
  return /\p{L}\.?$/u.test(sign) ? `${sign} ` : sign;
}

export function currencyProblem(currency: string): string | undefined {
  if (/\d/.test(currency)) return 'Enter a sign or a code, such as £ or NZD, with no figure';
  return [...currency.trim()].length > LONGEST ? `Use at most ${LONGEST} characters` : undefined;
}
