import { type Context, use } from 'react';

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('A component was used outside its provider');
  return value;
}
