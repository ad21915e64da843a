/** Calls back when another tab writes a stored key that starts with the prefix. */
export function onOtherTabChange(prefix, listener) {
  const handle = ({ key }) => key?.startsWith(prefix) && listener();
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}

/** Lets tabs take turns. Pages on plain HTTP have no locks; there replay ids make a second send harmless. */
export const inOneTab = (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work());
