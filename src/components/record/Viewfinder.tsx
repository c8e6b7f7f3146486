import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PrivatePicture } from '../clips/PrivatePicture';

/** The largest box of the camera's shape that fits. It never crops, so a mark's place is its place in the clip. */
export function Viewfinder({ aspect, children }: { aspect: number; children: ReactNode }): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * aspect);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <PrivatePicture className="absolute" style={{ width, height: width / aspect }}>
        {children}
      </PrivatePicture>
    </View>
  );
}
