import type {MapCommand, MapEvent} from '@/shared/map/protocol';

declare global {
  interface Window {
    /** Injected by react-native-webview. An iframe has none. */
    ReactNativeWebView?: {postMessage(message: string): void};
  }
}

export function sendEvent(event: MapEvent): void {
  const host = window.ReactNativeWebView ?? window.parent;
  host.postMessage(JSON.stringify(event));
}

/** A WebView's messages have no source. */
function isHostMessage(event: Event): event is MessageEvent<string> {
  return (
    event instanceof MessageEvent &&
    typeof event.data === 'string' &&
    (event.source === null || event.origin === location.origin)
  );
}

export function listenForCommands(
  onCommand: (command: MapCommand) => void,
): void {
  // Android dispatches on the document; iOS and a parent window dispatch on the window.
  for (const target of [document, window]) {
    target.addEventListener('message', event => {
      if (isHostMessage(event)) {
        onCommand(JSON.parse(event.data));
      }
    });
  }
}
