import { exists, read, readFile, stat } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { Refusal } from '@/analysis/refusal';
import { mapModelAssets, PAGE_ASSET } from './assets';
import type { HostedFile, PageHost } from './pageHost';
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

const isGone = async (uri: string): Promise<boolean> => !(await exists(pathOf(uri)));

async function hostedFile(uri: string): Promise<HostedFile> {
  const path = pathOf(uri);
  const { size } = await stat(path);
  return {
    file: { size, url: readsFiles ? uri : undefined },
    readBase64: (start, end) => read(path, end - start, start, 'base64'),
    isGone: () => isGone(uri),
  };
}

async function pageSource(uri: string): Promise<PageSource> {
  return readsFiles ? { uri } : { html: await readFile(pathOf(uri)), baseUrl: SECURE_ORIGIN };
}

export async function hostedClip(uri: string): Promise<HostedFile> {
  // The camera writes to the cache too.
  if (await isGone(uri)) {
    throw new Refusal(
      'clip_removed',
      'The phone deleted the recording because it is low on space. Free about 1 GB and record again.',
    );
  }
  return hostedFile(uri);
}

export async function createHost(): Promise<PageHost> {
  const pageUri = await uriOfAsset(PAGE_ASSET);
  const source = await pageSource(pageUri);
  const assets = await mapModelAssets(async (id) => hostedFile(await uriOfAsset(id)));
  async function hasLostFile(): Promise<boolean> {
    const losses = [isGone(pageUri), ...Object.values(assets).map((asset) => asset.isGone?.())];
    return (await Promise.all(losses)).includes(true);
  }
  return { assets, open: (onMessage) => openWebView(source, onMessage), hasLostFile };
}
