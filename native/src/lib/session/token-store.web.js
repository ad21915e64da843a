export const readSecret = async (key) => localStorage.getItem(key);
export const saveSecret = async (key, secret) => localStorage.setItem(key, secret);
export const forgetSecret = async (key) => localStorage.removeItem(key);

/** The next person at a browser can read its storage, so it keeps a hash, which can do nothing but sign out. */
export async function revocationOf(token) {
  // Browsers keep hashing from pages served over plain HTTP.
  if (!crypto.subtle) return { token };
  const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(token)));
  return { tokenHash: Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('') };
}
