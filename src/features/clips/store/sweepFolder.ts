import {
  pathOf,
  SCRATCH_FOLDERS,
  type ClipFile,
  type ClipFileSystem,
  type Folder,
} from '@/services/clips/fileSystem';

/**
 * The only code that deletes a video or a still. It removes what is not wanted and then looks again,
 * because a delete can fail without saying so. Resolves with whether all of it is gone; never rejects.
 */
export async function sweepFolder(
  files: ClipFileSystem,
  folder: Folder,
  isWanted: (file: ClipFile) => boolean,
): Promise<boolean> {
  const list = async (): Promise<ClipFile[]> => (await files.list(folder)).map((name) => ({ folder, name }));
  try {
    const unwanted = (await list()).filter((file) => !isWanted(file));
    if (unwanted.length === 0) return true;
    await Promise.allSettled(unwanted.map((file) => files.remove(file)));
    const remaining = new Set((await list()).map(pathOf));
    return !unwanted.some((file) => remaining.has(pathOf(file)));
  } catch {
    return false;
  }
}

/** For launch, when nothing is on screen. Needs no database, so it runs even if that will not open. */
export async function emptyScratchFolders(files: ClipFileSystem): Promise<void> {
  await Promise.all(SCRATCH_FOLDERS.map((folder) => sweepFolder(files, folder, () => false)));
}
