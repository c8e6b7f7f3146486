import { Asset } from 'expo-asset';
import type { AssetKey } from '@/analysis/models/runtime';
import type { PageFile } from '@/analysis/protocol';
import { mapModelAssets, PAGE_ASSET } from './assets';
import { openFrame } from './openFrame';
import type { PageHost } from './supervise';

interface PageAssets {
  html: string;
  models: Record<AssetKey, PageFile>;
}

async function fileAt(url: string): Promise<Required<Omit<PageFile, 'url'>>> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  const blob = await response.blob();
  return { blob, size: blob.size };
}

async function download(): Promise<PageAssets> {
  const [page, models] = await Promise.all([
    fileAt(Asset.fromModule(PAGE_ASSET).uri),
    mapModelAssets((id) => fileAt(Asset.fromModule(id).uri)),
  ]);
  return { html: await page.blob.text(), models };
}

let pageAssets: Promise<PageAssets> | undefined;

/** Downloads the page and its models once, or again after a failure. */
export function loadPageAssets(): Promise<PageAssets> {
  pageAssets = pageAssets?.catch(download) ?? download();
  return pageAssets;
}

export async function hostFor(clipUri: string): Promise<PageHost> {
  const [{ html, models }, clip] = await Promise.all([loadPageAssets(), fileAt(clipUri)]);
  return { files: { ...models, clip }, open: (onMessage) => openFrame(html, onMessage) };
}
