import type { AnalysisRequest, Failure, Outcome } from './contract';
import type { AssetKey } from './models/runtime';
import type { ProbeReport, ProbeRequest } from './probeClip';

/** The page names files by key, never by path, so it can read nothing else through its host. */
export type FileKey = AssetKey | 'clip';

export interface PageFile {
  size: number;
  /** Web: the page reads the bytes itself. */
  blob?: Blob;
  /** Android and `measure`: a `file:` URL that the page reads by range. */
  url?: string;
}

export type PageFiles = Record<FileKey, PageFile>;
export type PageTask = AnalysisRequest | ProbeRequest;
export type PageResult<Task extends PageTask = PageTask> = Task extends ProbeRequest
  ? ProbeReport | Failure
  : Outcome;

export interface ByteRange {
  key: FileKey;
  start: number;
  end: number;
}

export interface StartMessage {
  type: 'start';
  task: PageTask;
  files: PageFiles;
}

export type HostMessage = StartMessage | { type: 'bytes'; id: number; base64: string };

export type PageMessage =
  | { type: 'loaded' }
  | { type: 'progress'; fraction: number }
  | ({ type: 'read'; id: number } & ByteRange)
  | { type: 'result'; result: PageResult }
  | { type: 'crashed'; detail: string };

/** What the page sends to each worker; `start` brings the port that joins the two. They answer with page messages. */
export type WorkerMessage = StartMessage | { type: 'bytes'; id: number; bytes: Uint8Array };

export const RANGE_BYTES = 1 << 20;
