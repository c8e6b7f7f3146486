import { execFileSync } from 'node:child_process';
import type { Clip } from '@/analysis/frames/types';

/** Writes a painted clip, whose frames must be evenly spaced, as an H.264 MP4. */
export async function encodeClip(clip: Clip, path: string): Promise<string> {
  const { width, height, times } = clip;
  const whole = { x: 0, y: 0, width, height };
  const planes: Uint8Array[] = [];
  for await (const { picture } of clip.frames([...times.keys()])) {
    const { u, v } = picture.chroma(whole, { width: width / 2, height: height / 2 });
    planes.push(picture.luma(whole, { width, height }).data, u.data, v.data);
  }
  const fps = (1 / (times[1] - times[0])).toFixed(3);
  const args = `-v error -y -f rawvideo -pix_fmt yuvj420p -s ${width}x${height} -r ${fps} -i - -pix_fmt yuv420p -preset ultrafast -crf 18`;
  execFileSync('ffmpeg', [...args.split(' '), path], { input: Buffer.concat(planes) });
  return path;
}
