// The real drills and models in plain Node, with ffmpeg as the decoder: no browser to start.
import { execFileSync, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import type { AnalysisRequest, Outcome } from '@/analysis/contract';
import { YuvPicture } from '@/analysis/frames/picture';
import type { Clip, Frame } from '@/analysis/frames/types';
import { packedI420 } from '@/analysis/frames/yuvLayout';
import { modelLoader } from '@/analysis/models/runtime';
import { Refusal } from '@/analysis/refusal';
import { ASSET_MAKERS, LITERT_BUILD } from '../../scripts/models';
import { packageFile } from '../../scripts/packageFile';

const glue = `${packageFile(`${LITERT_BUILD}.js`)}; return ModuleFactory;`;
Object.assign(globalThis, {
  self: globalThis,
  ModuleFactory: compileFunction(glue, ['require', '__dirname'])(createRequire(__filename), __dirname),
  navigator: globalThis.navigator ?? {},
});

// LiteRT warns with a stack trace that Node has no WebGPU.
const { warn } = console;
console.warn = (...parts) => (String(parts[0]).includes('WebGPU') ? undefined : warn(...parts));

export const loadModel = modelLoader(async (key) => ASSET_MAKERS[key]());

export function ffmpegClip(path: string): Clip {
  const entries = 'stream=width,height:stream_side_data=rotation:packet=pts_time,flags';
  const args = ['-v', 'error', '-select_streams', 'v:0', '-show_entries', entries, '-of', 'json', path];
  const { streams, packets } = JSON.parse(
    execFileSync('ffprobe', args, { encoding: 'utf8', maxBuffer: 1 << 28 }),
  );
  const [stream] = streams;
  const sideways = stream.side_data_list?.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  const size = sideways
    ? { width: stream.height, height: stream.width }
    : { width: stream.width, height: stream.height };
  const times = packets
    .filter(({ flags }) => !flags.includes('D'))
    .map((packet) => Number(packet.pts_time))
    .sort((a, b) => a - b);

  async function* frames(indices: readonly number[]): AsyncGenerator<Frame> {
    if (indices.length === 0) return;
    const { channels, byteLength } = packedI420(size);
    const bytes = new Uint8Array(byteLength);
    const picture = new YuvPicture({ ...size, ...channels, bytes, fullRange: false });
    const raw = ['-fps_mode', 'passthrough', '-f', 'rawvideo', '-pix_fmt', 'yuv420p', '-'];
    const ffmpeg = spawn('ffmpeg', ['-v', 'quiet', '-threads', '1', '-i', path, ...raw]);
    let [filled, index, next] = [0, 0, 0];
    try {
      for await (let chunk of ffmpeg.stdout) {
        while (chunk.length > 0) {
          const taken = Math.min(chunk.length, byteLength - filled);
          if (index === indices[next]) bytes.set(chunk.subarray(0, taken), filled);
          chunk = chunk.subarray(taken);
          filled = (filled + taken) % byteLength;
          if (filled > 0) continue;
          for (; index === indices[next]; next++) yield { index, timeSec: times[index], picture };
          if (next === indices.length) return;
          index++;
        }
      }
    } finally {
      ffmpeg.kill('SIGKILL');
    }
  }
  return { ...size, times, frames };
}

/** Marks are fractions of the frame, as in `measure`. */
export async function measureInNode(clip: Clip, request: AnalysisRequest): Promise<Outcome> {
  const { measureClip } = await import('@/analysis/measureClip');
  return measureClip(request, { clip, loadModel, onProgress: () => undefined }).catch((error) => {
    if (error instanceof Refusal) return error.toFailure();
    throw error;
  });
}
