import { Mutex } from 'async-mutex';
import type { ByteSource } from '../frames/openClip';
import { RANGE_BYTES } from '../protocol';

/** A packet can straddle two blocks, and the container's index lives in a third. */
const BLOCKS_KEPT = 4;

/**
 * Reads a file in whole ranges, so that a host answers one message per MiB and not one per frame. Ranges are
 * copied into the same few blocks: one that was kept would outlive the quick collections, and pile up.
 */
export function inBlocks({ size, read }: ByteSource): ByteSource {
  const blocks = new Map<number, Uint8Array>();
  const turns = new Mutex();

  function spareBlock(): Uint8Array {
    if (blocks.size < BLOCKS_KEPT) return new Uint8Array(RANGE_BYTES);
    const [[leastRecent, block]] = blocks;
    blocks.delete(leastRecent);
    return block;
  }

  async function blockAt(start: number): Promise<Uint8Array> {
    let block = blocks.get(start);
    if (!block) {
      block = spareBlock();
      block.set(await read(start, Math.min(size, start + RANGE_BYTES)));
    }
    blocks.delete(start);
    blocks.set(start, block);
    return block;
  }

  async function gather(start: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - start);
    for (let at = start - (start % RANGE_BYTES); at < end; at += RANGE_BYTES) {
      const block = await blockAt(at);
      bytes.set(block.subarray(Math.max(0, start - at), end - at), Math.max(0, at - start));
    }
    return bytes;
  }

  return { size, read: (start, end) => turns.runExclusive(() => gather(start, end)) };
}
