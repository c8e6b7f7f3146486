/** `npm test` takes the first, and `npm run test:full` the second. */
export const byDepth = <Value>(quick: Value, full: Value): Value =>
  process.env.TEST_DEPTH === 'full' ? full : quick;
