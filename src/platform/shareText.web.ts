import type * as Phone from './shareText';

/** Many desktop browsers have no share sheet, so there the text is copied. */
export const shareText: typeof Phone.shareText = async (title, text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
};
