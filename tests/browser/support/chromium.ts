import type { LaunchOptions } from '@playwright/test';
import { chromiumPath, QUIET_CHROMIUM_ARGS } from '../../../scripts/chromium';

/** The camera shows a test pattern, or loops `cameraFile` (.y4m or .mjpeg) when one is given. */
export function chromiumOptions(cameraFile?: string): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: [
      ...QUIET_CHROMIUM_ARGS,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      // The charts need WebGL. Drawing the rest of the page through its software stand-in is slow.
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      '--use-fake-device-for-media-stream',
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
    ],
  };
}
