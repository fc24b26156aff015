// A view that keeps what the app posts to it; a test plays the page through `onMessage`.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { jsx } = require('react/jsx-runtime');
  const { View } = require('react-native');
  const posted = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: posted }));
    return jsx(View, props);
  }
  return { WebView, posted };
});

jest.mock(
  '../../src/shared/map/generated/pageHtml',
  () => ({ pageHtml: '<div id="map"></div>' }),
  { virtual: true }
);
