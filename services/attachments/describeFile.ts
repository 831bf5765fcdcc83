import { joinDetails } from '@/utils/text';

import { getExtension } from './fileNames';
import type { LocalFile } from './types';

/** Returns the type and size of a file: "PDF · 184 KB". */
export function describeFile({ fileName, sizeBytes }: LocalFile): string {
  return joinDetails(getExtension(fileName).toUpperCase(), formatFileSize(sizeBytes));
}

function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
