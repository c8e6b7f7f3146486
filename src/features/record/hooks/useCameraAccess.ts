import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppState } from '@/lib/react/useAppState';
import { readCameraAccess } from '@/services/camera/access';
import type { CameraAccess } from '@/services/camera/camera';

/** Reads the permission again on each return to the screen, or to the app from the phone's settings. */
export function useCameraAccess(): [CameraAccess | undefined, (access: CameraAccess) => void] {
  const [access, setAccess] = useState<CameraAccess>();
  const appState = useAppState();
  useFocusEffect(
    useCallback(() => {
      if (appState !== 'background') void readCameraAccess().then(setAccess);
    }, [appState]),
  );
  return [access, setAccess];
}
