import { createContext, useContext } from 'react';

/** A context, and a hook for it that fails loudly outside its provider. */
export function guardedContext(name) {
  const Context = createContext(undefined);
  Context.displayName = name;

  function useGuarded() {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} is used outside its provider`);
    return value;
  }
  return [Context, useGuarded];
}
