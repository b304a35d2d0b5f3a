import { useRef, type MouseEvent, type PointerEvent } from 'react';
import type { SlideProps } from './motion';

// Pointer events do the job here, which keeps the gesture and animation libraries out of start-up.
export { View as GestureRoot, View as Rise } from 'react-native';

export function Slide({ slop, onDrag, onRelease, onRest, children }: SlideProps) {
  const start = useRef<{ id: number; x: number; y: number } | null>(null);
  const dragged = useRef(false);

  function begin({ pointerId, clientX, clientY, button, isPrimary }: PointerEvent) {
    if (button !== 0 || !isPrimary) return;
    start.current = { id: pointerId, x: clientX, y: clientY };
    dragged.current = false;
  }

  function move({ pointerId, clientX, clientY, buttons, currentTarget: row }: PointerEvent<HTMLElement>) {
    if (start.current?.id !== pointerId || buttons === 0) return;
    const travel = clientX - start.current.x;
    if (!dragged.current) {
      if (Math.abs(travel) < Math.max(slop, Math.abs(clientY - start.current.y))) return;
      dragged.current = true;
      row.setPointerCapture(pointerId);
    }
    row.style.transform = `translateX(${onDrag(travel)}px)`;
  }

  function end({ pointerId, clientX, type, currentTarget: row }: PointerEvent<HTMLElement>) {
    if (start.current?.id !== pointerId) return;
    const travel = clientX - start.current.x;
    start.current = null;
    if (!dragged.current) return;
    row.animate(
      { transform: [row.style.transform, 'none'] },
      { duration: 140, easing: 'ease-out' },
    ).onfinish = onRest;
    row.style.transform = '';
    onRelease(type === 'pointerup' ? travel : 0);
  }

  function swallowClick(event: MouseEvent) {
    // A click from the keyboard has no `detail`, and never ends a drag.
    if (dragged.current && event.detail > 0) event.stopPropagation();
  }

  return (
    <div
      className="slide"
      onPointerDown={begin}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
      onClickCapture={swallowClick}
    >
      {children}
    </div>
  );
}
