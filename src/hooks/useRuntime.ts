import { useAtomValue } from 'jotai';

import { runtimeAtom } from '../atoms/runtimeAtoms';
import type { AppRuntime } from '../core/runtime';

export function useRuntime(): AppRuntime {
  return useAtomValue(runtimeAtom);
}
