/** Where the camera and the thumbnailer write. Nothing in these outlives the screen that shows it. */
export const SCRATCH_FOLDERS = ['camera', 'stills'] as const;

export type ScratchFolder = (typeof SCRATCH_FOLDERS)[number];
export type Folder = ScratchFolder | 'kept';

export interface ClipFile {
  folder: Folder;
  name: string;
}

/** What a camera hands over: a file that it wrote itself (phones), or its bytes as they come (web). */
export type Footage = { uri: string } | { extension: string; bytes: ReadableStream<Uint8Array> };

/** Everything that the clip store asks of the device. */
export interface ClipFileSystem {
  /** Empty when the folder does not exist. */
  list(folder: Folder): Promise<string[]>;
  /** Null when the file does not exist. */
  size(file: ClipFile): Promise<number | null>;
  uri(file: ClipFile): Promise<string>;
  /** Resolves once the footage is a whole file in the camera folder. */
  receive(footage: Footage): Promise<ClipFile>;
  /** Writes one frame to the stills folder. */
  extractStill(clip: ClipFile, atSec: number): Promise<ClipFile>;
  /** Moves a clip to the kept folder, under the same name. */
  moveToKept(clip: ClipFile): Promise<void>;
  remove(file: ClipFile): Promise<void>;
  /** Null when the device does not say. */
  freeBytes(): Promise<number | null>;
}

export function pathOf({ folder, name }: ClipFile): string {
  return `${folder}/${name}`;
}
