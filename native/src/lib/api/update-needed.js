import { create } from 'zustand';

/** Whether the server has said that this app is too old, and the `url` of the new one if it gave any. */
export const useUpdateNeeded = create(() => ({ needed: false }));
