import type { AssetKey } from '@/analysis/models/runtime';
import type { HostMessage, PageFile, PageMessage } from '@/analysis/protocol';

export interface OpenPage {
  send(message: HostMessage): void;
  close(): void;
}

export interface HostedFile {
  /** What the page is told. */
  file: PageFile;
  /** For pages that cannot read the file themselves. */
  readBase64?(start: number, end: number): Promise<string>;
  /** For files that the system may delete. */
  isGone?(): Promise<boolean>;
}

/** One way to run the analysis page: a WebView, a frame or a headless browser. */
export interface PageHost {
  assets: Record<AssetKey, HostedFile>;
  /** Starts a fresh page. If the page dies, the host passes on a `crashed` message for it. */
  open(onMessage: (message: PageMessage) => void): OpenPage;
  /** For hosts whose page and models the system may delete. */
  hasLostFile?(): Promise<boolean>;
}
