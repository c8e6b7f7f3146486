import { Camera, type PermissionResponse } from 'expo-camera';
import type { CameraAccess } from './camera';

export async function readCameraAccess(): Promise<CameraAccess> {
  return accessOf(await Camera.getCameraPermissionsAsync());
}

export async function askForCameraAccess(): Promise<CameraAccess> {
  return accessOf(await Camera.requestCameraPermissionsAsync());
}

function accessOf({ granted, status }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'unasked' : 'denied';
}
