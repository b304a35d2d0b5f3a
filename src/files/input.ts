import { legacyHookDecode } from '@exodus/bytes/encoding.js';

const LARGEST_FILE = 10 * 1024 * 1024;

/** The input cannot be used. The message names the cause and the remedy. */
export class Refusal extends Error {}

/** The bytes are not Unicode, so a person has to say what they are. */
export class UnknownEncoding extends Refusal {
  constructor(tried?: string) {
    super(
      tried
        ? `This file’s text comes out garbled as ${tried}. Choose another encoding, or save the sheet as CSV UTF-8.`
        : 'This file is not Unicode, and does not say its encoding. Choose one so that its accents come out right, or save the sheet as CSV UTF-8.',
    );
  }
}

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

/** Called with the size alone, before a byte is read. */
export function checkSize(name: string, bytes: number): void {
  if (bytes > LARGEST_FILE)
    throw new Refusal(`${name} is larger than 10 MB. Split it, or save only the part that you need.`);
}

/** A byte order mark outranks `encoding`. What cannot be decoded becomes U+FFFD. */
export const decode = (bytes: Uint8Array, encoding?: string) => legacyHookDecode(bytes, encoding);

/** Replacement characters, or the control codes that a wrong encoding leaves. */
export const isGarbled = (text: string) => /[\u0080-\u009f\ufffd]/.test(text);
