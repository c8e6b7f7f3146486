import { Asset } from 'expo-asset';
import type { ProbeReport, ProbeRequest } from '@/analysis/probeClip';
import testPattern from '@/assets/phoneCheck.mp4';
import { TaskRunner } from './taskRunner';

/** A white square crossing a grey frame. docs/testing.md has the command that draws it. */
const TEST_PATTERN = { frames: 60, width: 1280, height: 720, lastFrameSec: 59 / 30 };

async function probe(request: ProbeRequest): Promise<ProbeReport> {
  const { localUri, uri } = await Asset.fromModule(testPattern).downloadAsync();
  const check = new AbortController();
  const job = { clipUri: localUri ?? uri, signal: check.signal, onProgress: () => undefined };
  const result = await new TaskRunner(request.probe, check.signal)
    .run(request, job)
    .finally(() => check.abort());
  if (result.status === 'failed') throw new Error(result.reason);
  return result;
}

/** Runs a known clip through the real host, and says what came back. Rejects with the analyser's reason. */
export async function checkPhone(): Promise<string> {
  const startedMs = Date.now();
  const decoded = await probe({ probe: 'decode' });
  const posed = await probe({ probe: 'pose' });
  const clockErrorMs = 1000 * Math.abs(decoded.lastFrameSec - TEST_PATTERN.lastFrameSec);
  return [
    `Frames: ${decoded.frames} of ${TEST_PATTERN.frames}, ${decoded.width}×${decoded.height} of ${TEST_PATTERN.width}×${TEST_PATTERN.height}`,
    `Timing: the last frame is ${clockErrorMs.toFixed(1)} ms off`,
    `Decoding: ${decoded.msPerFrame.toFixed(1)} ms a frame`,
    `Full pose model: ${posed.msPerFrame.toFixed(1)} ms a frame`,
    `Both runs, with start-up: ${((Date.now() - startedMs) / 1000).toFixed(1)} s`,
  ].join('\n');
}
