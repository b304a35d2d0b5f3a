const LONGEST = 80;

/** A name that every file system and file URL accepts, whatever a project is called. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,10})?$/s.exec(name) ?? [];
  // A URL leaves square brackets as they are, and Android's parser then refuses it.
  const safe = stem.replace(/[\p{Cc}/\\:*?"<>|%#[\]]+/gu, '-').replace(/^[. ]+/, '');
  return ([...safe].slice(0, LONGEST).join('') || 'Sail Loft') + extension;
}
