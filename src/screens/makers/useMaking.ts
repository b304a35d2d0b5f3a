import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Assembly, AssemblyDrawing, Impossible, Setting } from '../../patterns/assembly';
import type { AnyMaker, Making } from './maker';

/** A large sail takes longer to make than a key takes to press, so making waits for a pause in the typing. */
const PAUSE_MS = 200;

interface Result {
  key: string;
  made: Assembly | Impossible;
}

/** Follows the inputs, which are null while a field cannot be read. */
export function useMaking({ make }: AnyMaker, inputs: unknown, setting: Setting, sketch?: AssemblyDrawing) {
  const key = inputs === null ? null : JSON.stringify([inputs, setting]);
  const [result, setResult] = useState<Result | null>(null);
  const [latest, setLatest] = useState<{ making: Making<unknown>; sketch?: AssemblyDrawing }>();

  /** What the inputs make at this moment, however lately they were typed. */
  const makeNow = () => (result && result.key === key ? result.made : make(inputs, setting));

  const follow = useEffectEvent((key: string) => {
    const made = makeNow();
    setResult({ key, made });
    if (made.ok) setLatest({ making: { inputs, setting, assembly: made }, sketch });
  });
  const [openedWith] = useState(key);
  useEffect(() => {
    if (key === null) return;
    const timer = setTimeout(() => follow(key), key === openedWith ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [key, openedWith]);

  return {
    makeNow,
    made: key === null ? null : (result?.made ?? null),
    /**
     * The latest inputs that made something. Their drawing stays up while a field is being retyped, but not once
     * the form is for another shape.
     */
    making: isEqual(latest?.sketch, sketch) ? latest?.making : undefined,
  };
}
