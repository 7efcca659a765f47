import { atom } from 'jotai/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

/** Set it to show a short message above every screen. */
export const snackbarAtom = atom<SnackbarMessage | null>(null);
