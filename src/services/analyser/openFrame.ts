import type { PageMessage } from '@/analysis/protocol';
import type { OpenPage } from './pageHost';

/** Runs the page in a browser. The frame is not sandboxed: a worker of an opaque origin has no WebCodecs. */
export function openFrame(html: string, onMessage: (message: PageMessage) => void): OpenPage {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    title: 'Analysis',
    srcdoc: html,
  });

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
