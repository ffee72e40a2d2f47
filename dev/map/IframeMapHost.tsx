import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { MapHostProps } from '../../src/api/mapPorts';

const FILL = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };

/** Sandboxed, the page has no way into the app, and Chromium gives it a process of its own as a phone does. */
export function IframeMapHost({ ref, html, title, onMessage }: MapHostProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ post: text => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );

  const receive = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent): void => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frame} title={title} srcDoc={html} sandbox="allow-scripts" style={FILL} />;
}
