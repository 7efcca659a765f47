import { type Atom, useStore } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

/**
 * Like `useAtomValue`, but a change renders nothing while the screen is hidden. A tab stays mounted
 * after its first visit, and would otherwise delay each passing on the visible screen.
 */
export function useAtomValueWhileActive<Value>(valueAtom: Atom<Value>): Value {
  const store = useStore();
  const isActive = useIsScreenActive();
  const subscribe = useCallback(
    (onChange: () => void) => (isActive ? store.sub(valueAtom, onChange) : () => undefined),
    [isActive, store, valueAtom],
  );
  return useSyncExternalStore(subscribe, () => store.get(valueAtom));
}
