import { Asset } from 'expo-asset';
import { mapModelAssets, PAGE_ASSET } from './assets';
import { openFrame } from './openFrame';
import type { HostedFile, PageHost } from './pageHost';

interface PageAssets {
  html: string;
  assets: PageHost['assets'];
}

async function fileAt(url: string): Promise<{ file: { blob: Blob; size: number } }> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  const blob = await response.blob();
  return { file: { blob, size: blob.size } };
}

async function download(): Promise<PageAssets> {
  const [page, assets] = await Promise.all([
    fileAt(Asset.fromModule(PAGE_ASSET).uri),
    mapModelAssets((id) => fileAt(Asset.fromModule(id).uri)),
  ]);
  return { html: await page.file.blob.text(), assets };
}

let pageAssets: Promise<PageAssets> | undefined;

/** Downloads the page and its models once, or again after a failure. */
export function loadPageAssets(): Promise<PageAssets> {
  pageAssets = pageAssets?.catch(download) ?? download();
  return pageAssets;
}

export const hostedClip: (uri: string) => Promise<HostedFile> = fileAt;

export async function createHost(): Promise<PageHost> {
  const { html, assets } = await loadPageAssets();
  return { assets, open: (onMessage) => openFrame(html, onMessage) };
}
