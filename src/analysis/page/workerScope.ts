// What the workers need from the page. They see files only as ranges that it hands over.
import type { ByteSource } from '../frames/openClip';
import type { FileKey, PageFile, PageMessage, WorkerMessage } from '../protocol';
import { Refusal } from '../refusal';
import { Replies } from './replies';

export const tellPage = (message: PageMessage): void => postMessage(message);

function reportFailure(error: unknown): void {
  if (error instanceof Refusal) tellPage({ type: 'result', result: error.toFailure() });
  else tellPage({ type: 'crashed', detail: (error instanceof Error && error.stack) || String(error) });
}

/** Handles one type of the page's messages. Whatever the handler throws ends the analysis. */
export function onPageMessage<Type extends WorkerMessage['type']>(
  type: Type,
  handle: (message: Extract<WorkerMessage, { type: Type }>, ports: readonly MessagePort[]) => Promise<void>,
): void {
  addEventListener('message', ({ data, ports }) => {
    if (data.type === type) handle(data, ports).catch(reportFailure);
  });
}

const replies = new Replies<Uint8Array>();
onPageMessage('bytes', async ({ id, bytes }) => replies.answer(id, bytes));

export const openFile = (key: FileKey, { size }: PageFile): ByteSource => ({
  size,
  read: (start, end) => replies.ask((id) => tellPage({ type: 'read', id, key, start, end })),
});
