import {useEffect, useImperativeHandle, useRef} from 'react';
import type {MapFrameProps} from '../components';

export function WebMapFrame({
  ref,
  title,
  onMessage,
}: MapFrameProps): React.JSX.Element {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframeRef.current?.contentWindow?.postMessage(message, location.origin),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (
        event.source === iframeRef.current?.contentWindow &&
        typeof event.data === 'string'
      ) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      src="/map/index.html"
      title={title}
      className="absolute inset-0 h-full w-full"
    />
  );
}
