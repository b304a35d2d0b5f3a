import { useContext, type Context } from 'react';

export function useRequired<Value>(context: Context<Value | null>, provider: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This component needs a ${provider} above it`);
  return value;
}
