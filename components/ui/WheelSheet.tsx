import type { PropsWithChildren } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface WheelSheetProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Presents one of iOS's picker wheels, which have no container of their own. */
export function WheelSheet({ title, onConfirm, onClose, children }: WheelSheetProps) {
  return (
    <Sheet title={title} isContentDraggable={false} onClose={onClose}>
      {children}
      <Button label="Done" onPress={onConfirm} />
    </Sheet>
  );
}
