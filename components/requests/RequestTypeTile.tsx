import { IconTile } from '@/components/ui';
import type { RequestCategory, RequestType } from '@/services/requests/types';
import type { Tone } from '@/theme';

export const CATEGORY_TONES: Record<RequestCategory, Tone> = { leave: 'accent', duty: 'duty' };

interface RequestTypeTileProps {
  type: Pick<RequestType, 'category' | 'icon'>;
  size?: number;
}

export function RequestTypeTile({ type, size }: RequestTypeTileProps) {
  return <IconTile icon={type.icon} tone={CATEGORY_TONES[type.category]} size={size} />;
}
