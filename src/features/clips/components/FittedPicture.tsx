import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { PrivatePicture } from './PrivatePicture';

export interface PictureSize {
  width: number;
  height: number;
}

interface FittedPictureProps {
  aspect: number;
  className?: string;
  children: (size: PictureSize) => ReactNode;
}

/** The largest box of a picture's shape that fits. It never crops, so a mark's place is its place in the clip. */
export function FittedPicture({ aspect, className, children }: FittedPictureProps): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * aspect);
  const size = { width, height: width / aspect };
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <PrivatePicture className={cn('absolute', className)} style={size}>
        {children(size)}
      </PrivatePicture>
    </View>
  );
}
