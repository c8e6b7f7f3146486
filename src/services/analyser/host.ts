import { exists, read, readFile, stat } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import type { PageFile } from '@/analysis/protocol';
import { Refusal } from '@/analysis/refusal';
import { mapModelAssets, PAGE_ASSET } from './assets';
import type { PageHost } from './supervise';
import { openWebView, type PageSource } from './webViewSlot';

/** WebCodecs needs a secure origin. Nothing is served or fetched at this one. */
const SECURE_ORIGIN = 'https://localhost/';

const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));

/**
 * Android unpacks an asset into its cache, which it trims when space is low. An `Asset` remembers its path
 * unchecked, but a new one has the native module check the copy, and unpack it again if need be.
 */
async function uriOfAsset(id: number): Promise<string> {
  const asset = new Asset(Asset.fromModule(id));
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`${asset.name} is missing from the app.`);
  return localUri;
}

/** Android's page reads `file:` URLs itself. WKWebView cannot, so there it asks for each range. */
const readsFiles = Platform.OS === 'android';

async function pageFileAt(uri: string): Promise<PageFile> {
  const { size } = await stat(pathOf(uri));
  return { size, url: readsFiles ? uri : undefined };
}

async function pageSource(uri: string): Promise<PageSource> {
  return readsFiles ? { uri } : { html: await readFile(pathOf(uri)), baseUrl: SECURE_ORIGIN };
}

async function isAnyGone(uris: string[]): Promise<boolean> {
  return (await Promise.all(uris.map((uri) => exists(pathOf(uri))))).includes(false);
}

export async function hostFor(clipUri: string): Promise<PageHost> {
  // The camera writes to the cache too.
  if (await isAnyGone([clipUri])) {
    throw new Refusal(
      'clip_removed',
      'The phone deleted the recording because it is low on space. Free about 1 GB and record again.',
    );
  }
  const pageUri = await uriOfAsset(PAGE_ASSET);
  const source = await pageSource(pageUri);
  const uris = { ...(await mapModelAssets(uriOfAsset)), clip: clipUri };
  const files = Object.entries(uris).map(async ([key, uri]) => [key, await pageFileAt(uri)]);
  return {
    files: Object.fromEntries(await Promise.all(files)),
    open: (onMessage) => openWebView(source, onMessage),
    readBase64: ({ key, start, end }) => read(pathOf(uris[key]), end - start, start, 'base64'),
    hasLostFile: () => isAnyGone([pageUri, ...Object.values(uris)]),
  };
}
