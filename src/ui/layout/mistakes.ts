import { createContext, useContext, useEffect, useRef, useState } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { SPACE } from '../theme';

/** Long enough for a form to check itself and draw its errors. */
const CHECKING_MS = 150;

/** The fields that show an error. */
export const MistakesContext = createContext<Set<ViewInstance> | null>(null);

/** Buttons call this after their own action. */
export const AfterPressContext = createContext<(() => void) | null>(null);

/** Gives the ref for a field's view. */
export function useMistake(isWrong: boolean) {
  const mistakes = useContext(MistakesContext);
  const field = useRef<ViewInstance>(null);
  useEffect(() => {
    const view = field.current;
    if (!isWrong || !view) return;
    mistakes?.add(view);
    return () => void mistakes?.delete(view);
  }, [isWrong, mistakes]);
  return field;
}

const topWithin = (view: ViewInstance, ancestor: ViewInstance) =>
  new Promise<number>((resolve) => view.measureLayout(ancestor, (_, top) => resolve(top)));

/** Scrolls to the first error, since a Save that is refused out of sight seems to do nothing. */
export function useMistakeFinder() {
  const [mistakes] = useState(() => new Set<ViewInstance>());
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);

  async function scrollToFirst() {
    const parent = content.current;
    if (!parent || mistakes.size === 0) return;
    const tops = await Promise.all([...mistakes].map((field) => topWithin(field, parent)));
    scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SPACE.lg) });
  }

  const [showFirst] = useState(() => () => void setTimeout(() => void scrollToFirst(), CHECKING_MS));
  return { mistakes, scroller, content, showFirst };
}
