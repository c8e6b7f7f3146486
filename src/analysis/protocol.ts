import type { DrillCode } from '@/lib/drills';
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

export type PageTask = AnalysisRequest | ProbeRequest;
/** What a page is told before there is a clip. */
export type TaskKind = DrillCode | ProbeRequest['probe'];
export type PageResult<Task extends PageTask = PageTask> = Task extends ProbeRequest
  ? ProbeReport | Failure
  : Outcome;

export interface ByteRange {
  key: FileKey;
  start: number;
  end: number;
}

/** Sent once. The page starts its workers and compiles the models. */
export interface PrepareMessage {
  type: 'prepare';
  kind: TaskKind;
  assets: Record<AssetKey, PageFile>;
}

/** May be sent again after a result. */
export interface StartMessage {
  type: 'start';
  task: PageTask;
  clip: PageFile;
}

export type HostMessage = PrepareMessage | StartMessage | { type: 'bytes'; id: number; base64: string };

export type PageMessage =
  | { type: 'loaded' }
  | { type: 'progress'; fraction: number }
  | ({ type: 'read'; id: number } & ByteRange)
  | { type: 'result'; result: PageResult }
  | { type: 'crashed'; detail: string };

/** What the page sends to each worker; `start` brings the ports that join them. They answer with page messages. */
export type WorkerMessage = PrepareMessage | StartMessage | { type: 'bytes'; id: number; bytes: Uint8Array };

export const RANGE_BYTES = 1 << 20;
