import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { MapFrameProps } from './frameProps';

export function MapFrame({
  ref,
  html,
  title,
  isInteractive,
  onMessage,
}: MapFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    post: (text) => frame.current?.contentWindow?.postMessage(text, '/'),
  }));

  useLayoutEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      data-testid="map-frame"
      title={title}
      srcDoc={html}
      inert={!isInteractive}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
