import { VIDEO_BITS_PER_SEC } from '@/utils/recordingAllowance';
import type { Camera } from './camera';

/** VP8 encodes fastest, so it drops the fewest frames. Safari records only MP4. */
const WEBM = 'video/webm;codecs=vp8';
const CHUNK_MS = 1000;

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
      const webm = MediaRecorder.isTypeSupported(WEBM);
      recorder = new MediaRecorder(stream, {
        mimeType: webm ? WEBM : 'video/mp4',
        videoBitsPerSecond: VIDEO_BITS_PER_SEC,
      });
      return { extension: webm ? 'webm' : 'mp4', bytes: chunksOf(recorder) };
    },
    stop: () => recorder?.stop(),
  };
}
