import type * as Phone from './address';

export const forgetAddress: typeof Phone.forgetAddress = () => history.replaceState(null, '', '/');
