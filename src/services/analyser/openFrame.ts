import type { PageMessage } from '@/analysis/protocol';
import type { OpenPage } from './supervise';

/** Runs the page in a browser. The sandbox gives it an origin of its own, away from the app's storage. */
export function openFrame(html: string, onMessage: (message: PageMessage) => void): OpenPage {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    title: 'Analysis',
    srcdoc: html,
  });
  frame.sandbox.add('allow-scripts');

  function listener({ source, data }: MessageEvent<PageMessage>): void {
    if (source === frame.contentWindow) onMessage(data);
  }
  addEventListener('message', listener);
  document.body.append(frame);

  return {
    send: (message) => frame.contentWindow?.postMessage(message, '*'),
    close() {
      removeEventListener('message', listener);
      frame.remove();
    },
  };
}
