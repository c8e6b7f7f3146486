import type { Size } from './types';

/** Where one channel's samples lie in a buffer. Steps may be negative, so turning it upright copies nothing. */
export interface Channel extends Size {
  offset: number;
  xStep: number;
  yStep: number;
}

export interface Orientation {
  /** Clockwise degrees, applied before the flip. */
  rotation: number;
  flip: boolean;
}

const mirrored = (channel: Channel): Channel => ({
  ...channel,
  offset: channel.offset + (channel.width - 1) * channel.xStep,
  xStep: -channel.xStep,
});

const turnedClockwise = ({ width, height, offset, xStep, yStep }: Channel): Channel =>
  mirrored({ width: height, height: width, offset, xStep: yStep, yStep: xStep });

export function upright(stored: Channel, { rotation, flip }: Orientation): Channel {
  let channel = stored;
  for (let turned = 0; turned < rotation; turned += 90) channel = turnedClockwise(channel);
  return flip ? mirrored(channel) : channel;
}
