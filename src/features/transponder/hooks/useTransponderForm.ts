import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { formatTransponderId, parseTransponderId } from '../../../core/transponder/transponderId';
import type { ScanResultParams } from '../scanParams';

interface Draft {
  text: string;
  isScanned: boolean;
}

export type TransponderForm = ReturnType<typeof useTransponderForm>;

/** The ID field's state. Until it is edited it follows the linked ID, which the watch can change. */
export function useTransponderForm(scanResult: ScanResultParams) {
  const { transponderId: linkedId } = useAtomValue(settingsAtom);
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  const text = draft?.text ?? formatTransponderId(linkedId ?? '');
  const { transponderId, error } = parseTransponderId(text);
  const isEmpty = error?.kind === 'empty';

  useEffect(() => {
    if (scanResult?.scanOutcome === 'scanned') {
      setDraft({ text: formatTransponderId(scanResult.transponderId), isScanned: true });
    } else if (scanResult?.scanOutcome === 'typeInstead') {
      setFocusRequestCount((count) => count + 1);
    }
  }, [scanResult]);

  return {
    inputRef,
    focusRequestCount,
    text,
    linkedId,
    /** Null while `text` is not a valid ID. */
    enteredId: transponderId,
    isScanned: draft?.isScanned ?? false,
    visibleError: isErrorVisible ? error : null,
    hasUnsavedText: !isEmpty && (error !== null || transponderId !== linkedId),

    changeText(newText: string): void {
      setDraft({ text: newText, isScanned: false });
      setIsErrorVisible(false);
    },

    /** An empty field is no error yet: the skater may be on the way to the scanner. */
    validateOnBlur(): void {
      if (draft && transponderId !== null) {
        setDraft({ ...draft, text: formatTransponderId(transponderId) });
      } else if (error && !isEmpty) {
        setIsErrorVisible(true);
      }
    },

    /** Calls `onValid` with the ID, or shows the error and returns to the field. */
    submit(onValid: (validId: string) => void): void {
      if (transponderId === null) {
        setIsErrorVisible(true);
        inputRef.current?.focus();
      } else {
        inputRef.current?.blur();
        onValid(transponderId);
      }
    },
  };
}
