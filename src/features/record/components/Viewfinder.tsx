import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PrivatePicture } from '@/features/clips/components/PrivatePicture';
import type { PreviewSize } from '../rules/markDraft';

interface ViewfinderProps {
  aspect: number;
  /** Draws a red frame, which can be seen from the far end of a court. */
  recording: boolean;
  /** Drawn over the picture and the room around it. */
  overlay: (picture: PreviewSize) => ReactNode;
  children: ReactNode;
}

/** The largest box of the camera's shape that fits. It never crops, so a mark's place is its place in the clip. */
export function Viewfinder({ aspect, recording, overlay, children }: ViewfinderProps): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * aspect);
  const picture = { width, height: width / aspect };
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <PrivatePicture className="absolute" style={picture}>
        {children}
        {recording && <View className="absolute inset-0 border-8 border-recording" />}
      </PrivatePicture>
      {overlay(picture)}
    </View>
  );
}
