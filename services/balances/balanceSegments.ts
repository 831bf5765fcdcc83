import type { ColorName } from '@/theme';

import type { Balance } from './types';

interface BalanceSegment {
  label: string;
  color: ColorName;
  days: number;
  /** The segment's start and length, as fractions of the chart. */
  offset: number;
  fraction: number;
}

/** Divides a chart between the remaining, pending and used days. A negative balance has no share. */
export function listBalanceSegments({ remaining, pending, used }: Balance): BalanceSegment[] {
  const parts = [
    { label: 'Remaining', color: 'accent', days: remaining },
    { label: 'Pending', color: 'warningChart', days: pending },
    { label: 'Used', color: 'border', days: used },
  ] as const;
  const totalDays = Math.max(remaining, 0) + pending + used;

  const segments: BalanceSegment[] = [];
  let offset = 0;
  for (const part of parts) {
    const fraction = part.days > 0 ? part.days / totalDays : 0;
    segments.push({ ...part, offset, fraction });
    offset += fraction;
  }
  return segments;
}
