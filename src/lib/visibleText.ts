/** A few letters, such as the Hangul filler, draw nothing. */
const VISIBLE_LETTER = /(?!\p{Default_Ignorable_Code_Point})\p{L}/u;

/** Whether text has a letter that can be seen, in any script. Trimming alone lets invisible characters by. */
export function hasLetter(text: string): boolean {
  return VISIBLE_LETTER.test(text);
}
