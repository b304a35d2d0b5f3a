import { meanBy } from 'es-toolkit/math';
import { useEffect, useRef, type PointerEvent } from 'react';
import type { PinchableProps } from './Pinchable';

interface Finger {
  x: number;
  y: number;
}

/** Wheel travel that zooms by a factor of e. */
const WHEEL_TRAVEL = 200;

function gripOf(fingers: Finger[]) {
  const [x, y] = [meanBy(fingers, (finger) => finger.x), meanBy(fingers, (finger) => finger.y)];
  return { x, y, spread: meanBy(fingers, (finger) => Math.hypot(finger.x - x, finger.y - y)) };
}

function placeOf({ clientX, clientY }: { clientX: number; clientY: number }, within: Element): Finger {
  const { left, top } = within.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function Pinchable({ drags, onMove, children }: PinchableProps) {
  const surface = useRef<HTMLDivElement>(null);
  const fingers = useRef(new Map<number, Finger>());

  useEffect(() => {
    const element = surface.current;
    if (!element) return;
    // A trackpad's pinch arrives as a wheel with Ctrl. React's own listener is passive, and cannot keep it.
    const wheel = (event: WheelEvent) => {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onMove({ ...placeOf(event, element), dx: 0, dy: 0, factor: Math.exp(-event.deltaY / WHEEL_TRAVEL) });
    };
    element.addEventListener('wheel', wheel, { passive: false });
    return () => element.removeEventListener('wheel', wheel);
  }, [onMove]);

  function begin(event: PointerEvent) {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    fingers.current.set(event.pointerId, placeOf(event, event.currentTarget));
  }

  function move(event: PointerEvent) {
    const down = fingers.current;
    if (!down.has(event.pointerId)) return;
    const { x, y, spread } = gripOf([...down.values()]);
    down.set(event.pointerId, placeOf(event, event.currentTarget));
    const now = gripOf([...down.values()]);
    if (drags || down.size > 1)
      onMove({ x, y, dx: now.x - x, dy: now.y - y, factor: spread ? now.spread / spread : 1 });
  }

  const end = (event: PointerEvent) => fingers.current.delete(event.pointerId);

  return (
    <div
      ref={surface}
      style={{ touchAction: drags ? 'none' : 'pan-y', cursor: drags ? 'grab' : 'auto', userSelect: 'none' }}
      onPointerDown={begin}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {children}
    </div>
  );
}
