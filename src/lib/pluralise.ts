/** "1 jump", "3 jumps". */
export function pluralise(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
