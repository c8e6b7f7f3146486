import { getDocumentAsync } from 'expo-document-picker';
import type { TextFiles } from './types';

/** A download reads its address some time after the click. */
const DOWNLOAD_START_MS = 60_000;

/** A browser keeps no copies: both files stay in memory. */
export const textFiles: TextFiles = {
  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },

  async pick(read) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]?.file) return null;
    const [{ file, uri }] = assets;
    URL.revokeObjectURL(uri);
    return read(file);
  },

  deleteLeftovers() {},
};
