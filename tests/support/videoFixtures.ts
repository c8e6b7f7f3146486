import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A scratch folder of clips made by ffmpeg. In its arguments, `@name` is another file of the folder. */
export function videoFixtures() {
  const folder = mkdtempSync(join(tmpdir(), 'clips-'));
  const path = (name: string) => join(folder, name);
  return {
    path,
    make(name: string, args: string): string {
      const words = args.split(' ').map((word) => (word.startsWith('@') ? path(word.slice(1)) : word));
      execFileSync('ffmpeg', ['-v', 'error', '-y', ...words, path(name)]);
      return path(name);
    },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
