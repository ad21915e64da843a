import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useColors } from '@/lib/theme';
import { OutsidePage } from './outside-page';

const staysInside = ({ url }) => /^(https?:\/\/|about:)/i.test(url);

export function WebPage({ url }) {
  const colors = useColors();
  const [failed, setFailed] = useState(false);
  const fail = () => setFailed(true);
  // Store builds load no plain HTTP, which the phone's browser still does.
  if (failed || /^http:/i.test(url)) return <OutsidePage url={url} />;
  return (
    <WebView
      source={{ uri: url }}
      // Whatever this list left out would be handed to other apps, so it admits all and the check below decides.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={staysInside}
      setSupportMultipleWindows={false}
      incognito
      // On Android the library gives a page's script the app's camera unasked, and has no setting against it.
      javaScriptEnabled={Platform.OS !== 'android'}
      mediaCapturePermissionGrantType="deny"
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator
          size="large"
          color={colors.positive}
          pointerEvents="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
