import { cutOut, MAX_COPIED_PIXELS } from '../../frames/picture';
import type { Box, Frame, Picture, Size, TurnedBox } from '../../frames/types';

/** A box of a picture as a picture of its own. Only the parts that are asked for are ever resampled. */
function viewOf(source: Picture, box: Box, size: Size): Picture {
  const scale = box.width / size.width;
  const inSource = (part: TurnedBox): TurnedBox => ({
    x: box.x + part.x * scale,
    y: box.y + part.y * scale,
    width: part.width * scale,
    height: part.height * scale,
    angle: part.angle,
  });
  const view: Picture = {
    ...size,
    luma: (part, wanted, into) => source.luma(inSource(part), wanted, into),
    chroma: (part, wanted) => source.chroma(inSource(part), wanted),
    rgb: (part, wanted) => source.rgb(inSource(part), wanted),
    copy: () => view,
    corrected: (correction) => viewOf(source.corrected(correction), box, size),
  };
  return view;
}

export type Keep = (box: Box, size: Size) => Picture;

/**
 * Keeps boxes of frames, at some size, after the next frame has replaced them. A frame from before
 * `neededFrom` gives its memory to a later one, since fresh memory costs more than the copy.
 */
export function keeper(): (frame: Frame, neededFrom: number) => Keep {
  const held: Pick<Frame, 'index' | 'picture'>[] = [];
  return ({ index, picture }, neededFrom) => {
    if (picture.width * picture.height > MAX_COPIED_PIXELS) return (box, size) => cutOut(picture, box, size);
    const spare = held.length > 0 && held[0].index < neededFrom ? held.shift() : undefined;
    const kept = picture.copy(spare?.picture);
    held.push({ index, picture: kept });
    return (box, size) => viewOf(kept, box, size);
  };
}
