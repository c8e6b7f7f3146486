import { createHash } from 'node:crypto';
import type { AssetKey } from '@/analysis/models/runtime';

/** The files that the accuracy figures were measured with. Score the footage again before changing one. */
const SHA256: Record<AssetKey, string> = {
  runtime: '5255c8ad06eabdbd2522cdebf6b22fc10faf74625c23a49b9e072570cd1fa41c',
  poseLite: 'e44d50e6d0fb4b2efc55318671bc6967c35f1517ec32fe49bdfa6fc71f59e092',
  poseFull: 'ea92c17353ed2b788781322fe8a60fe1d1d72483ec96d0b0447846ccdefe0e74',
  objectDetector: 'a7c94ca50916248a73a49abd68101490413e19d2fbcb60cc1d0cd3d8d27619f1',
};

/** Passes the bytes on, or throws if they are not the pinned ones. */
export function pinned(key: AssetKey, bytes: Uint8Array): Uint8Array {
  const found = createHash('sha256').update(bytes).digest('hex');
  if (found === SHA256[key]) return bytes;
  throw new Error(
    `${key} has the SHA-256 ${found}, and not the one in scripts/models/pinned.ts. Run npm ci, or pin the new file.`,
  );
}
