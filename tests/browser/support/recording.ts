import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

async function replaceCamera(base64: string) {
  const clip = new Blob([Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))]);
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(clip) });
  await new Promise((onseeked, onerror) => Object.assign(video, { onseeked, onerror, currentTime: 0.001 }));
  // Now and then the seek ends a moment before its frame can be read.
  const readFrame = (tries: number): Promise<ImageBitmap> =>
    createImageBitmap(video).catch(async (error) => {
      if (tries === 1) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
      return readFrame(tries - 1);
    });
  const firstFrame = await readFrame(50);
  // A recorder hands over each second as it goes, so only the last is left at Stop.
  const lastSecondAt = Math.round(clip.size * Math.max(0, 1 - 1 / video.duration));
  URL.revokeObjectURL(video.src);

  navigator.mediaDevices.getUserMedia = async () => {
    const { width, height } = firstFrame;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const stream = canvas.captureStream();
    canvas.getContext('2d')!.drawImage(firstFrame, 0, 0);
    return stream;
  };
  (globalThis as any).MediaRecorder = class {
    static isTypeSupported = () => true;
    ondataavailable?: (event: { data: Blob }) => void;
    onstop?: () => void;
    state = 'inactive';
    start() {
      this.state = 'recording';
      this.ondataavailable?.({ data: clip.slice(0, lastSecondAt) });
    }
    stop() {
      if (this.state === 'inactive') return;
      this.state = 'inactive';
      this.ondataavailable?.({ data: clip.slice(lastSecondAt) });
      this.onstop?.();
    }
  };
}

/**
 * Until the page is reloaded, a camera that opens shows this MP4's first frame, and each recording is the whole
 * file. A recording made in real time would lose or stretch frames on a busy machine.
 */
export async function handOverRecording(page: Page, path: string): Promise<void> {
  await page.evaluate(replaceCamera, readFileSync(path, 'base64'));
}
