import type { AppMessage, PageMessage } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function postToApp(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listenToApp(signal: AbortSignal, listener: (message: AppMessage) => void): void {
  // Android dispatches on the document and iOS on the window. Capturing hears both.
  window.addEventListener(
    'message',
    ({ data }) => typeof data === 'string' && listener(JSON.parse(data) as AppMessage),
    { capture: true, signal },
  );
}
