import type { CameraAccess } from './camera';

export async function readCameraAccess(): Promise<CameraAccess> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'unasked' : state;
}

/** A browser asks only when a camera is opened. A missing or busy camera is the preview's to report. */
export async function askForCameraAccess(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}
