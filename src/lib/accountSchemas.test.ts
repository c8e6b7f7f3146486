import { expect, test } from 'vitest';
import { guardianSchema } from './accountSchemas';

const accepts = (name: string) => guardianSchema.shape.guardianName.safeParse(name).success;

test.each([
  '\u200b',
  '\u2060\ufeff',
  '\u00ad',
  '\u3164',
  '\uffa0',
  '\u2800',
  '\u0301',
  '\u202e',
  '.',
  'A\u2028B',
])('a guardian’s name of %j is refused', (name) => expect(accepts(name)).toBe(false));

test.each(['Zoë O’Neil', '李', 'علی\u200cرضا', 'प्रिया'])('a guardian’s name of %s is accepted', (name) => {
  expect(accepts(name)).toBe(true);
});
