import type { PageMessage } from '@/analysis/protocol';
import type { OpenPage } from './pageHost';

export type PageSource = { uri: string } | { html: string; baseUrl: string };

export interface SlottedPage {
  id: number;
  source: PageSource;
  onMessage: (message: PageMessage) => void;
  /** The ref of the WebView that shows this page. */
  attach: (view: { postMessage(text: string): void } | null) => void;
}

let pages: SlottedPage[] = [];
let nextId = 0;
const listeners = new Set<() => void>();

function publish(next: SlottedPage[]): void {
  pages = next;
  for (const listener of listeners) listener();
}

/** The open pages, as a store that `AnalyserHost` renders. */
export const webViewSlot = {
  pages: (): SlottedPage[] => pages,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Mounts a fresh WebView. Closing unmounts it, which frees the decoder and every frame. */
export function openWebView(source: PageSource, onMessage: SlottedPage['onMessage']): OpenPage {
  let view: Parameters<SlottedPage['attach']>[0] = null;
  const page: SlottedPage = {
    id: nextId++,
    source,
    onMessage,
    attach(attached) {
      view = attached;
    },
  };
  publish([...pages, page]);
  return {
    send: (message) => view?.postMessage(JSON.stringify(message)),
    close: () => publish(pages.filter((other) => other !== page)),
  };
}
