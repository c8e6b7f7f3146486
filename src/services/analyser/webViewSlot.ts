import { create } from 'zustand';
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

/** The open pages, which `AnalyserHost` renders. */
export const useOpenPages = create<SlottedPage[]>(() => []);
let nextId = 0;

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
  useOpenPages.setState((pages) => [...pages, page], true);
  return {
    send: (message) => view?.postMessage(JSON.stringify(message)),
    close: () => useOpenPages.setState((pages) => pages.filter((other) => other !== page), true),
  };
}
