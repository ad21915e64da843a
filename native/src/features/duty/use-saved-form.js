import { useEffect } from 'react';

/** Saves each change of a form as its draft, so that it survives the app being killed. */
export function useSavedForm({ subscribe }, { save }) {
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values, name }) => name && save({ ...values }) }),
    [subscribe, save],
  );
}
