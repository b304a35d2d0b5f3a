import { createContext } from 'react';

/** Given to a list that stands beside its detail on a wide screen, with the record that is open there. */
export const BesideContext = createContext<{ openId?: string } | null>(null);
