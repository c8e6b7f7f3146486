// Models that one thread runs for another, in the order asked.
import type { ModelKey, ModelLoader } from '../models/types';
import { Replies } from './replies';

interface ModelCall {
  id: number;
  key: ModelKey;
  input: Float32Array;
}

/** The input comes back to be used again. */
type ModelReply =
  { id: number; input: Float32Array; outputs: Float32Array[] } | { id: number; crash: string };

export function serveModels(loadModel: ModelLoader, port: MessagePort): void {
  port.onmessage = async ({ data: { id, key, input } }: MessageEvent<ModelCall>) => {
    try {
      const outputs = await (await loadModel(key))(input);
      const buffers = [input, ...outputs].map(({ buffer }) => buffer);
      port.postMessage({ id, input, outputs } satisfies ModelReply, buffers);
    } catch (error) {
      port.postMessage({ id, crash: String(error) } satisfies ModelReply);
    }
  };
}

/** Loading returns at once: a call made while its model is still compiling waits on the other thread. */
export function remoteModels(port: MessagePort): ModelLoader {
  const replies = new Replies<ModelReply>();
  const spareInputs: Float32Array[] = [];
  port.onmessage = ({ data }: MessageEvent<ModelReply>) => replies.answer(data.id, data);

  return async (key) => async (values) => {
    const spare = spareInputs.pop();
    const input = spare?.length === values.length ? spare : new Float32Array(values.length);
    input.set(values);
    const reply = await replies.ask((id) =>
      port.postMessage({ id, key, input } satisfies ModelCall, [input.buffer]),
    );
    if ('crash' in reply) throw new Error(reply.crash);
    spareInputs.push(reply.input);
    return reply.outputs;
  };
}
