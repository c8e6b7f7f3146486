// Pixel buffers are used again wherever they can be: fresh ones pile up faster than they are collected.

/** The spare buffer if it is the right length, and otherwise a new one. */
export const bytesFrom = (spare: Uint8Array | undefined, length: number): Uint8Array =>
  spare?.length === length ? spare : new Uint8Array(length);

/** Frees a large buffer now, by sending it to nobody. A thread that makes little garbage seldom collects any. */
export function discard({ buffer }: Uint8Array): void {
  const { port1: sender, port2: nobody } = new MessageChannel();
  sender.postMessage(buffer, [buffer]);
  nobody.close();
}

/** Hands out the same zeroed memory each time, at the length asked for. */
export function scratch<Values extends Uint8Array | Int32Array | Float32Array>(
  Kind: new (length: number) => Values,
): (length: number) => Values {
  let values = new Kind(0);
  return (length) => {
    if (values.length < length) values = new Kind(length);
    return values.subarray(0, length).fill(0) as Values;
  };
}
