import { useContext, type Context } from 'react';

/** Reads a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This component must be inside ${provider}.`);
  return value;
}
