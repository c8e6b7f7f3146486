const JPEG_QUALITY = 0.8;

function next(video: HTMLVideoElement, event: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.addEventListener('error', () => reject(video.error), { once: true });
  });
}

/** One frame of a video, as a JPEG. */
export async function drawFrame(uri: string, atSec: number): Promise<Blob> {
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri });
  try {
    await next(video, 'loadeddata');
    video.currentTime = atSec;
    await next(video, 'seeked');
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    // Releases the decoder and its frames now, instead of at the next garbage collection.
    video.removeAttribute('src');
    video.load();
  }
}
