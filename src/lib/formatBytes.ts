/** In decimal units, as phones report storage. */
export function formatBytes(bytes: number): string {
  if (bytes === 0) return '0 MB';
  if (bytes < 999_500) return `${Math.max(1, Math.round(bytes / 1e3))} KB`;
  if (bytes < 999_950_000) return `${Number((bytes / 1e6).toFixed(1))} MB`;
  return `${(bytes / 1e9).toFixed(2)} GB`;
}
