import { createContext } from 'react';

/** Around the list of a `SplitView`: `{ idOf(href), open(id), openId, mark }`. */
export const ListPane = createContext(null);
/** Around its detail: `{ close, setMayLeave }`. */
export const DetailPane = createContext(null);
