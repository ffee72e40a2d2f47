import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapHostProps } from '../mapPorts';
import { USER_AGENT } from '../transport/userAgent';

/** Gives the page a secure origin, which its worker needs, on a name that can never resolve. */
const PAGE_URL = 'https://map.invalid/';

/** The library opens whatever is not listed here in the browser, so all pass and our own check refuses them. */
const EVERY_ORIGIN = ['*'];

export function WebViewMapHost({ ref, html, title, onMessage, onLost }: MapHostProps): ReactNode {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: PAGE_URL }), [html]);
  useImperativeHandle(ref, () => ({ post: text => webView.current?.postMessage(text) }), []);

  return (
    <View accessible role="img" aria-label={title} style={styles.fill}>
      <WebView
        ref={webView}
        source={source}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={event => {
          // Otherwise the library shows an error text of its own.
          event.preventDefault();
          onLost();
        }}
        onContentProcessDidTerminate={onLost}
        onRenderProcessGone={onLost}
        applicationNameForUserAgent={USER_AGENT}
        importantForAccessibility="no-hide-descendants"
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        textZoom={100}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, page: { backgroundColor: 'transparent' } });
