import { AfterLastSheet, useAskHost } from './ask';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** Shown for as long as it is mounted. */
export function Sheet({ children, ...frame }: SheetFrameProps) {
  const { covered, questions } = useAskHost(frame.onClose);
  return (
    <AfterLastSheet>
      <SheetFrame {...frame} hidden={covered}>
        {children}
        {questions}
      </SheetFrame>
    </AfterLastSheet>
  );
}
