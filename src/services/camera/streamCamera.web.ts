import { VIDEO_BITS_PER_SEC } from '@/lib/recordingAllowance';
import type { Camera } from './camera';

/** H.264 keeps its frames on a busy processor, where VP8 loses most of them. Firefox records only WebM. */
const MP4 = 'video/mp4;codecs=avc1';
const CHUNK_MS = 1000;
const ENCODING = {
  videoBitsPerSecond: VIDEO_BITS_PER_SEC,
  // An MP4 is handed over only at key frames.
  videoKeyFrameIntervalDuration: CHUNK_MS,
};

function chunksOf(recorder: MediaRecorder): ReadableStream<Uint8Array> {
  const blobs = new ReadableStream<Blob>({
    start(controller) {
      recorder.ondataavailable = ({ data }) => controller.enqueue(data);
      recorder.onstop = () => controller.close();
      recorder.onerror = () => {
        recorder.ondataavailable = recorder.onstop = null;
        controller.error(new Error('The recorder failed'));
      };
      recorder.start(CHUNK_MS);
    },
    cancel() {
      recorder.ondataavailable = recorder.onstop = null;
      recorder.stop();
    },
  });
  return blobs.pipeThrough(
    new TransformStream<Blob, Uint8Array>({
      transform: async (blob, controller) => controller.enqueue(new Uint8Array(await blob.arrayBuffer())),
    }),
  );
}

/** Records a stream in one-second pieces, so that ten minutes are never held in memory. */
export function streamCamera(stream: MediaStream): Camera {
  let recorder: MediaRecorder | undefined;
  return {
    async record() {
      const mp4 = MediaRecorder.isTypeSupported(MP4);
      recorder = new MediaRecorder(stream, { ...ENCODING, mimeType: mp4 ? MP4 : 'video/webm' });
      return { extension: mp4 ? 'mp4' : 'webm', bytes: chunksOf(recorder) };
    },
    stop: () => recorder?.stop(),
  };
}
