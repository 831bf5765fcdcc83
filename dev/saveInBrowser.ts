import type { SharedFile } from './MemoryFiles';

/** Stands in for the share sheet by starting a browser download. */
export function saveInBrowser({ fileName, mime, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
