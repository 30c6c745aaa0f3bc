import {MainBundlePath} from '@dr.pogodin/react-native-fs';
import {useImperativeHandle, useReducer, useRef} from 'react';
import {Platform} from 'react-native';
import {WebView} from 'react-native-webview';
import type {MapFrameProps} from '../components';

function getMapDirectoryUrl(): string {
  return Platform.OS === 'android'
    ? 'file:///android_asset/map/'
    : encodeURI(`file://${MainBundlePath}/map/`);
}

export function NativeMapFrame({
  ref,
  title,
  onMessage,
}: MapFrameProps): React.JSX.Element {
  const webViewRef = useRef<WebView>(null);
  const [mountCount, remountWebView] = useReducer(
    (count: number) => count + 1,
    0,
  );
  useImperativeHandle(
    ref,
    () => ({postMessage: message => webViewRef.current?.postMessage(message)}),
    [],
  );

  const directoryUrl = getMapDirectoryUrl();
  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      accessibilityLabel={title}
      source={{uri: `${directoryUrl}index.html`}}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={directoryUrl}
      // A URL outside this list would open in the browser instead of reaching the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        request.url.startsWith(directoryUrl)
      }
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
      scrollEnabled={false}
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      style={{backgroundColor: 'transparent'}}
    />
  );
}
