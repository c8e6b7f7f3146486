import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { type SlottedPage, useOpenPages } from './webViewSlot';

function AnalysisWebView({ source, onMessage, attach }: Omit<SlottedPage, 'id'>): ReactElement {
  const ownUrl = 'uri' in source ? source.uri : source.baseUrl;
  const crashed = (detail: string) => (): void => onMessage({ type: 'crashed', detail });
  return (
    <WebView
      ref={attach}
      source={source}
      incognito
      allowFileAccess={'uri' in source}
      allowFileAccessFromFileURLs={'uri' in source}
      setSupportMultipleWindows={false}
      // A URL outside this list would open in the system browser, so all are let in and refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === ownUrl || url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onError={crashed('The page did not load.')}
      onRenderProcessGone={crashed('Android ended the WebView.')}
      onContentProcessDidTerminate={crashed('iOS ended the WebView.')}
    />
  );
}

/** Mount once. It holds a WebView while an analysis runs: attached and 1×1, or the system would pause it. */
export function AnalyserHost(): ReactElement {
  const pages = useOpenPages();
  return (
    <>
      {pages.map(({ id, ...page }) => (
        <View key={id} style={styles.speck} aria-hidden>
          <AnalysisWebView {...page} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
