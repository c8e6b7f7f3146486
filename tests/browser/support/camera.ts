import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { TEST_OUTPUT_FOLDER } from './addresses';

export const SMALL_CAMERA = resolve(TEST_OUTPUT_FOLDER, 'camera.y4m');

/** Chromium's own pattern is 720p, and showing and encoding that takes most of a core. */
export default function drawSmallCamera(): void {
  mkdirSync(dirname(SMALL_CAMERA), { recursive: true });
  const args = '-v error -y -f lavfi -i testsrc2=320x180:r=10:d=1 -pix_fmt yuv420p';
  execFileSync('ffmpeg', [...args.split(' '), SMALL_CAMERA]);
}
