import type * as Phone from './closing';

export const askBeforeClosing: typeof Phone.askBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
