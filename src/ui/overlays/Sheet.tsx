import { AskHost } from './ask';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends SheetFrameProps {
  /** Leave it out to show the sheet for as long as it is mounted. */
  open?: boolean;
}

export function Sheet({ open = true, children, ...frame }: SheetProps) {
  if (!open) return null;
  return (
    <SheetFrame {...frame}>
      {children}
      <AskHost />
    </SheetFrame>
  );
}
