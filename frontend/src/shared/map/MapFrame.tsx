import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { MapFrameProps } from './frameProps';
import { mapSettings } from './streetMap';

export function MapFrame({
  ref,
  html,
  title,
  isInteractive,
  onMessage,
}: MapFrameProps) {
  const webView = useRef<WebView>(null);
  const [life, setLife] = useState(0);
  const restart = () => setLife((count) => count + 1);
  const { pageUrl, appName } = mapSettings;
  const source = useMemo(() => ({ html, baseUrl: pageUrl }), [html, pageUrl]);

  useImperativeHandle(ref, () => ({
    post: (text) => webView.current?.postMessage(text),
  }));

  return (
    <WebView
      key={life}
      ref={webView}
      testID="map-frame"
      accessibilityLabel={title}
      source={source}
      applicationNameForUserAgent={appName}
      // An address outside this list would open in the browser, so the next check refuses instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url === pageUrl || url === 'about:blank'
      }
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      nestedScrollEnabled={isInteractive}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
