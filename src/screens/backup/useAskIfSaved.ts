import { useAsk } from '../../ui';

/** After a share or a download, only the person knows whether the file was saved. */
export function useAskIfSaved() {
  const ask = useAsk();
  return async () =>
    (await ask({
      title: 'Did you save the backup?',
      message:
        'Sail Loft cannot see where the file went. It counts as a backup once you have it somewhere safe.',
      choices: [{ label: 'Yes, I saved it', value: true }],
      cancelLabel: 'No',
    })) ?? false;
}
