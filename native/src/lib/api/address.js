import Constants from 'expo-constants';
import { Platform } from 'react-native';

function apiUrl() {
  // The server serves the web build itself; only the development bundler is another origin.
  if (Platform.OS === 'web' && !__DEV__) return `${window.location.origin}/api`;
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return Constants.expoConfig?.extra?.apiUrl || `http://${bundlerHost}:4000/api`;
}

const origin = apiUrl().replace(/\/api\/?$/, '');

/** The full address of a path on our server, such as a photo's. Any other address is returned as it is. */
export const absoluteUrl = (path) => (path?.startsWith('/') ? origin + path : path);
