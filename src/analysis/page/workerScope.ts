// What both workers need from the page. They see files only as ranges that it hands over.
import type { ByteSource } from '../frames/openClip';
import type { FileKey, PageMessage, PageTask, WorkerMessage } from '../protocol';
import { Refusal } from '../refusal';
import { Replies } from './replies';

export interface Assignment {
  task: PageTask;
  /** Reads of at most `RANGE_BYTES`. */
  open: (key: FileKey) => ByteSource;
  /** Leads to the other worker. */
  port: MessagePort;
}

export const tellPage = (message: PageMessage): void => postMessage(message);

function reportFailure(error: unknown): void {
  if (error instanceof Refusal) tellPage({ type: 'result', result: error.toFailure() });
  else tellPage({ type: 'crashed', detail: (error instanceof Error && error.stack) || String(error) });
}

/** Does a worker's job when the page starts it. Whatever the job throws ends the analysis. */
export function onStart(work: (assignment: Assignment) => Promise<void>): void {
  const replies = new Replies<Uint8Array>();
  addEventListener('message', ({ data, ports }: MessageEvent<WorkerMessage>) => {
    if (data.type === 'bytes') return replies.answer(data.id, data.bytes);
    const open = (key: FileKey): ByteSource => ({
      size: data.files[key].size,
      read: (start, end) => replies.ask((id) => tellPage({ type: 'read', id, key, start, end })),
    });
    work({ task: data.task, open, port: ports[0] }).catch(reportFailure);
  });
}
