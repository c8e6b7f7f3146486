import { expect, it } from 'vitest';
import { ASSET_MAKERS } from '.';
import { pinned } from './pinned';

it('passes a model as it is prepared, and refuses it with one bit changed', () => {
  const bytes = ASSET_MAKERS.poseFull();
  expect(pinned('poseFull', bytes)).toBe(bytes);
  bytes[bytes.length >> 1] ^= 1;
  expect(() => pinned('poseFull', bytes)).toThrow(/poseFull has the SHA-256/);
});
