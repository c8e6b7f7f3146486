import { Mutex } from 'async-mutex';
import type { ByteSource } from '../frames/openClip';
import { RANGE_BYTES } from '../protocol';

/** Over iOS's bridge a block takes about as long to arrive as the one before takes to decode. */
const BLOCKS_AHEAD = 2;
/** A packet can straddle two blocks, and its key frame and the container's index live in others. */
const BLOCKS_KEPT = BLOCKS_AHEAD + 4;

interface Block {
  bytes: Uint8Array;
  filled: Promise<void>;
  wasUsed: boolean;
}

/**
 * Reads a file in whole ranges, ahead of need, so that a host answers one message per MiB and the decoder seldom
 * waits for it. Ranges are copied into the same few blocks: one that was kept would outlive the quick
 * collections, and pile up.
 */
export function inBlocks({ size, read }: ByteSource): ByteSource {
  /** Least recently needed first. */
  const blocks = new Map<number, Block>();
  const turns = new Mutex();

  function takeSpare(): Block | undefined {
    if (blocks.size < BLOCKS_KEPT) return undefined;
    const [[leastRecent, block]] = blocks;
    blocks.delete(leastRecent);
    return block;
  }

  function fetchBlock(start: number): Block {
    const spare = takeSpare();
    const bytes = spare?.bytes ?? new Uint8Array(RANGE_BYTES);
    // The spare's own range may still be on its way, and must not land on top of this one.
    const arrivals = Promise.all([read(start, Math.min(size, start + RANGE_BYTES)), spare?.filled]);
    return { bytes, filled: arrivals.then(([range]) => bytes.set(range)), wasUsed: false };
  }

  function need(start: number): Block {
    const block = blocks.get(start) ?? fetchBlock(start);
    blocks.delete(start);
    blocks.set(start, block);
    return block;
  }

  async function blockAt(start: number): Promise<Uint8Array> {
    const block = need(start);
    // Only on first use, so that going back to a key frame does not fetch what followed it again.
    for (let ahead = 1; !block.wasUsed && ahead <= BLOCKS_AHEAD; ahead++) {
      if (start + ahead * RANGE_BYTES < size) need(start + ahead * RANGE_BYTES);
    }
    block.wasUsed = true;
    await block.filled;
    return block.bytes;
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
