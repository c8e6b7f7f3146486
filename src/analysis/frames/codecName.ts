import type { InputVideoTrack } from 'mediabunny';

/** How the refusals that converting the file would cure begin. */
export const CANNOT_DECODE = 'This device cannot decode the video’s format';
export const OTHER_CONTAINER = 'The file is not an MP4, MOV or WebM video.';

/** By mediabunny's name, or else by the container's own: an MP4 sample entry or a Matroska codec ID. */
const NAMES: [id: RegExp, name: string][] = [
  [/^avc$/, 'H.264'],
  [/^hevc$/, 'HEVC'],
  [/^(mp4v|xvid|divx|v_mpeg4\/iso\/a?s?p)$/, 'MPEG-4 Part 2'],
  [/^(s263|h263)$/, 'H.263'],
  [/^(m2v1|v_mpeg2)$/, 'MPEG-2'],
  [/^(jpeg|mjp[ab]|v_mjpeg)$/, 'Motion JPEG'],
  [/^(prores|ap(c[hnso]|4[hx])|v_prores)$/, 'ProRes'],
];

export async function codecName(track: InputVideoTrack): Promise<string> {
  const id = String((await track.getCodec()) ?? (await track.getInternalCodecId()) ?? 'none stated').trim();
  return NAMES.find(([pattern]) => pattern.test(id.toLowerCase()))?.[1] ?? id.toUpperCase();
}
