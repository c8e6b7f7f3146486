import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { OpenSettingsButton } from '@/components/common/OpenSettingsButton';
import { useCameraAccess } from '../../hooks/useCameraAccess';

const WHY = 'Drills are measured from video, which stays on this phone.';

export function CameraDenied(): ReactElement {
  // A page cannot open the browser's settings.
  const web = Platform.OS === 'web';
  return (
    <EmptyState
      title="Camera access is off"
      help={`${WHY} Allow the camera in ${web ? 'this site’s settings, beside the address bar' : 'Settings'}.`}
    >
      {!web && <OpenSettingsButton open={openSettings} />}
    </EmptyState>
  );
}

/** Renders nothing unless the camera has been refused. */
export function CameraAccessNotice(): ReactElement | null {
  const [access] = useCameraAccess();
  return access === 'denied' ? <CameraDenied /> : null;
}
