/** Arabic and Persian keypads type their own digits and decimal mark, and East Asian ones full-width forms. */
function toPlainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,\u066b]/, '.');
}

/** A typed number with a decimal point or comma. NaN for anything else, a blank included. */
export function parseAmount(typed: string): number {
  const text = toPlainDigits(typed);
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** As `parseAmount`, but "1,000" is refused, because it may mean a thousand and would read as 1. */
export function parseCount(typed: string): number {
  return /\.\d{3}$/.test(toPlainDigits(typed)) ? NaN : parseAmount(typed);
}
