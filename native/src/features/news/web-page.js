import { WebView } from 'react-native-webview';
import { Failed, Loading } from '@/components';

const isWebPage = ({ url }) => /^https?:\/\//i.test(url);

export function WebPage({ url }) {
  return (
    <WebView
      source={{ uri: url }}
      // Whatever this list left out would be handed to other apps, so it admits all and the check below decides.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isWebPage}
      setSupportMultipleWindows={false}
      incognito
      startInLoadingState
      renderLoading={() => <Loading />}
      renderError={() => <Failed />}
    />
  );
}
