export const readSecret = async (key) => localStorage.getItem(key);
export const saveSecret = async (key, secret) => localStorage.setItem(key, secret);
export const forgetSecret = async (key) => localStorage.removeItem(key);
