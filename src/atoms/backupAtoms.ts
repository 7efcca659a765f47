import { createRuntimeAtom } from './runtimeAtoms';

export const backupStateAtom = createRuntimeAtom(({ backup }) => backup);
