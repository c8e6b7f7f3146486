import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// Every `font-` class names a family here, so `font-mono` must replace `font-semibold`.
const merge = extendTailwindMerge({ override: { classGroups: { 'font-weight': [] } } });

/** Joins class names; of two that conflict, the later one wins. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
