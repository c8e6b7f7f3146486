import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { finishSignInPopup } from '@/services/account/signInPopup';

async function start(): Promise<void> {
  // The charts read Skia as they are imported, so the app is imported after it.
  await LoadSkiaWeb({ locateFile: () => String(canvasKitUrl) });
  const { App } = await import('@/app/App');
  // Otherwise a tab that is out of sight stays within reach of the keyboard.
  enableScreens();
  registerRootComponent(App);
}

if (!finishSignInPopup()) void start();
