import type { ByteSource } from '../frames/openClip';
import { RANGE_BYTES } from '../protocol';

/** A packet can straddle two blocks, and the container's index lives in a third. */
const BLOCKS_KEPT = 4;

/** Reads a file in whole ranges, so that a host answers one message per MiB and not one per frame. */
export function inBlocks({ size, read }: ByteSource): ByteSource {
  const blocks = new Map<number, Promise<Uint8Array>>();

  function blockAt(start: number): Promise<Uint8Array> {
    const block = blocks.get(start) ?? read(start, Math.min(size, start + RANGE_BYTES));
    blocks.delete(start);
    blocks.set(start, block);
    const [leastRecent] = blocks.keys();
    if (blocks.size > BLOCKS_KEPT) blocks.delete(leastRecent);
    return block;
  }

  return {
    size,
    async read(start, end) {
      const bytes = new Uint8Array(end - start);
      for (let at = start - (start % RANGE_BYTES); at < end; at += RANGE_BYTES) {
        const block = await blockAt(at);
        bytes.set(block.subarray(Math.max(0, start - at), end - at), Math.max(0, at - start));
      }
      return bytes;
    },
  };
}
