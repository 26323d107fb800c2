import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { WebView } from 'react-native-webview';

/** Shows a hosted checkout. It calls `onUrlChange(url)` for each page, and `onError` if a page cannot be shown. */
export function CheckoutView({ url, renderLoading, onUrlChange, onError }) {
  // WKWebView avoids the keyboard by itself; an edge-to-edge Android window is not resized for it.
  // onShouldStartLoadWithRequest would miss a return by POST on Android, and `incognito` would discard
  // the provider's cached scripts.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      enabled={Platform.OS === 'android'}
      style={styles.container}
    >
      <WebView
        source={{ uri: url }}
        startInLoadingState
        renderLoading={renderLoading}
        onNavigationStateChange={state => onUrlChange(state.url)}
        onError={onError}
        onRenderProcessGone={onError}
        onContentProcessDidTerminate={onError}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
