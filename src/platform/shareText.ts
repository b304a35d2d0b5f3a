import { Share } from 'react-native';

/** Offers the text in the share sheet. Closing the sheet is not an error. */
export async function shareText(title: string, message: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message }, { subject: title, dialogTitle: title });
  return 'offered';
}
