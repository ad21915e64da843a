import * as SecureStore from 'expo-secure-store';

export const readSecret = (key) => SecureStore.getItemAsync(key);
export const saveSecret = (key, secret) =>
  SecureStore.setItemAsync(key, secret, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
export const forgetSecret = (key) => SecureStore.deleteItemAsync(key);

/** What to keep of a token until the server has revoked it. The keychain is safe for the token itself. */
export const revocationOf = async (token) => ({ token });
