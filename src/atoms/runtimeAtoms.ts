import { type Atom, atom } from 'jotai/vanilla';

import type { AppRuntime } from '../core/runtime';
import type { State } from '../core/util/state';

const injectedRuntimeAtom = atom<AppRuntime | null>(null);

export const runtimeAtom = atom(
  (get) => {
    const runtime = get(injectedRuntimeAtom);
    if (!runtime) {
      throw new Error('runtimeAtom was read from a store that createAppRuntime did not create');
    }
    return runtime;
  },
  (_get, set, runtime: AppRuntime) => set(injectedRuntimeAtom, runtime),
);

/** Creates an atom that follows one state of the runtime. */
export function createRuntimeAtom<Value>(
  select: (runtime: AppRuntime) => State<Value>,
): Atom<Value> {
  return atom((get) => get(select(get(runtimeAtom)).atom));
}

export const launchStateAtom = createRuntimeAtom((runtime) => runtime.launchState);
export const settingsAtom = createRuntimeAtom((runtime) => runtime.settings);
export const savedRidesRevisionAtom = createRuntimeAtom(({ rides }) => rides.savedRidesRevision);

export const isSaveFailingAtom = atom((get) => {
  const { annotations, recorder, settings } = get(runtimeAtom);
  return [annotations, recorder, settings].some(({ isSaveFailing }) => get(isSaveFailing.atom));
});
