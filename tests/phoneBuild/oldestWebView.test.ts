import { expect, test } from 'vitest';
import { buildPage } from '../../scripts/analysis/buildPage';

/** The build lowers syntax, but not these. Each came after Android WebView 106 or iOS 16.4, by MDN's data. */
const TOO_NEW = [
  /\.(toSorted|toReversed|toSpliced|with|isWellFormed|toWellFormed|getOrInsert\w*)\(/,
  /\.(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)\(/,
  /\.(keys|values|entries)\(\)\.(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)\(/,
  /\.(transfer|transferToFixedLength|toBase64|toHex|setFromBase64)\(/,
  /\b(Object|Map)\.groupBy\b/,
  /\bPromise\.(withResolvers|try)\b/,
  /\b(Array\.fromAsync|Iterator\.from|Uint8Array\.from(Base64|Hex)|Atomics\.waitAsync)\b/,
  /\b(Math\.(sumPrecise|f16round)|Error\.isError|RegExp\.escape|URL\.(canParse|parse))\b/,
  /\b(AbortSignal\.(any|timeout)|scheduler\.(yield|postTask))\b/,
  /\bnew (Float16Array|(Async)?DisposableStack)\b/,
];

test('the analysis page and its libraries call nothing that the oldest supported phone lacks', async () => {
  const page = await buildPage();
  expect(page).toContain('VideoDecoder');
  // Before `||`, it is only being looked for, and has a stand-in.
  const calls = TOO_NEW.flatMap((api) => page.match(new RegExp(`${api.source}(?!\\|\\|)`, 'g')) ?? []);
  expect(calls).toEqual([]);
});
