import { useFocusEffect } from '@react-navigation/native';
import { atom, useStore } from 'jotai';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime';

/** Counted, because a screen can gain focus before the previous one has lost it. */
const requestCountAtom = atom(0);

/** Keeps the display on while `isEnabled` and the calling screen has focus. */
export function useKeepScreenOn(isEnabled: boolean): void {
  const { display } = useRuntime().services;
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      function changeRequestCount(change: number): void {
        store.set(requestCountAtom, (count) => count + change);
        display.setKeepScreenOn(store.get(requestCountAtom) > 0);
      }
      if (!isEnabled) {
        return undefined;
      }
      changeRequestCount(1);
      return () => changeRequestCount(-1);
    }, [display, isEnabled, store]),
  );
}
