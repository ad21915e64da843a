import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const readToken = () => SecureStore.getItemAsync(KEY);
export const saveToken = (token) =>
  SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
export const forgetToken = () => SecureStore.deleteItemAsync(KEY);
