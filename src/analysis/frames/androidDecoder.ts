// Android's decoder gives textures that a later draw or a flush can spoil (crbug.com/579043455), so each must be
// copied as it comes out. mediabunny redraws every one into a new canvas image, which is then read back. This
// reads back just the frames that are wanted, straight from the decoder.
import { CustomVideoDecoder, type EncodedPacket, type VideoCodec, VideoSample } from 'mediabunny';
import { sharedConverter } from './rgbConverter';

const TINY = { format: 'I420', codedWidth: 2, codedHeight: 2 } as const;
const blankFrame = (): VideoFrame => new VideoFrame(new Uint8Array(6), { ...TINY, timestamp: 0 });
const BT709 = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709' } as const;
/** Slices, and the parameter sets that they need. Others can keep Chromium from recognising a key frame. */
const KEY_FRAME_UNITS = [1, 5, 7, 8];

const passes = new Set<Set<number>>();

/** Says which frames' pixels are needed, until the function that it returns is called. */
export function wantFrames(times: readonly number[]): () => void {
  const wanted = new Set(times);
  passes.add(wanted);
  return () => void passes.delete(wanted);
}

let isRetired = false;

export const mayReadBack = (): boolean => !isRetired && /Android.*Chrome/.test(navigator.userAgent);

/** Leaves every later pass to mediabunny. */
export function retireReadBack(): void {
  isRetired = true;
}

/** From WebView 127. Chromium does it before `copyTo` returns, which is what makes it safe here. */
function copiesAsRgb(): boolean {
  const frame = blankFrame();
  const byteLength = frame.allocationSize({ format: 'RGBX' });
  frame.close();
  return byteLength === 4 * TINY.codedWidth * TINY.codedHeight;
}

/** A packet is a row of H.264 units, each after its length in four bytes. */
function withKeyFrameUnitsOnly(packet: EncodedPacket): EncodedPacket {
  const { data } = packet;
  const lengths = new DataView(data.buffer, data.byteOffset, data.length);
  const kept = new Uint8Array(data.length);
  let keptLength = 0;
  for (let at = 0; at + 4 < data.length; at += 4 + lengths.getUint32(at)) {
    if (!KEY_FRAME_UNITS.includes(data[at + 4] & 0x1f)) continue;
    const unit = data.subarray(at, at + 4 + lengths.getUint32(at));
    kept.set(unit, keptLength);
    keptLength += unit.length;
  }
  return packet.clone({ data: kept.subarray(0, keptLength) });
}

const hasFourByteLengths = (description: AllowSharedBufferSource | undefined): boolean =>
  description instanceof Uint8Array && (description[4] & 3) === 3;

/** For H.264 in MP4, which is what the camera records. Anything else is left to mediabunny. */
export class AndroidDecoder extends CustomVideoDecoder {
  static override supports(codec: VideoCodec, { description }: VideoDecoderConfig): boolean {
    return mayReadBack() && codec === 'avc' && hasFourByteLengths(description) && copiesAsRgb();
  }

  private readonly decoder = new VideoDecoder({
    output: (frame) => this.emit(frame),
    error: (error) => this.onError(error),
  });
  /** Each packet's exact time, by the whole microseconds that its frame will carry. */
  private readonly times = new Map<number, number>();
  private needsKeyFrame = true;

  init(): void {
    // Pictures are read as BT.709 whatever their tags, so converting as that gives back the stored levels.
    const colorSpace = { ...BT709, fullRange: this.config.colorSpace?.fullRange ?? false };
    this.decoder.configure({ ...this.config, colorSpace });
  }

  decode(packet: EncodedPacket): void {
    const chunk = (this.needsKeyFrame ? withKeyFrameUnitsOnly(packet) : packet).toEncodedVideoChunk();
    this.needsKeyFrame = false;
    this.times.set(chunk.timestamp, packet.timestamp);
    this.decoder.decode(chunk);
  }

  async flush(): Promise<void> {
    await this.decoder.flush();
    this.needsKeyFrame = true;
  }

  close(): void {
    if (this.decoder.state !== 'closed') this.decoder.close();
  }

  private emit(frame: VideoFrame): void {
    const timestamp = this.times.get(frame.timestamp) ?? NaN;
    this.times.delete(frame.timestamp);
    try {
      const isWanted = [...passes].some((wanted) => wanted.has(timestamp));
      this.onSample(new VideoSample(isWanted ? this.inMemory(frame) : blankFrame(), { timestamp }));
    } catch (error) {
      this.onError(error);
    } finally {
      frame.close();
    }
  }

  private inMemory(frame: VideoFrame): VideoFrame {
    const size = frame.visibleRect ?? { width: frame.codedWidth, height: frame.codedHeight };
    const converter = sharedConverter(size);
    frame.copyTo(converter.pixels, { format: 'RGBX' }).catch(this.onError);
    return new VideoFrame(converter.toI420('rgb'), {
      format: 'I420',
      codedWidth: size.width,
      codedHeight: size.height,
      colorSpace: { ...BT709, fullRange: false },
      timestamp: 0,
    });
  }
}
