import { createContext } from 'react';

/** Whether the sheet around a component has appeared yet. It is null outside a sheet. */
export const SheetShownContext = createContext<boolean | null>(null);
