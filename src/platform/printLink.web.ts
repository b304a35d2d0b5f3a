import type * as Phone from './printLink';

export const linkTo: typeof Phone.linkTo = (path) => `${location.origin}/${path}`;
