const TRANSPONDER_ID_LENGTH = 7;

/** White space, dashes, the minus sign, and the invisible format characters in pasted text. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}\u2212]/gu;

export type TransponderIdError =
  | { kind: 'empty' }
  | { kind: 'invalidCharacter'; character: string }
  | { kind: 'wrongLength'; characterCount: number };

type ParsedTransponderId =
  { transponderId: string; error: null } | { transponderId: null; error: TransponderIdError };

function findError(compactText: string): TransponderIdError | null {
  const character = /[^A-Za-z0-9]/u.exec(compactText)?.[0];
  if (character !== undefined) {
    return { kind: 'invalidCharacter', character };
  }
  if (compactText === '') {
    return { kind: 'empty' };
  }
  return compactText.length === TRANSPONDER_ID_LENGTH
    ? null
    : { kind: 'wrongLength', characterCount: compactText.length };
}

/** Parses typed or pasted text into the stored form, such as `AB12345`. */
export function parseTransponderId(text: string): ParsedTransponderId {
  const compactText = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  // Validation precedes upper-casing, which would turn "ß" into the valid "SS".
  const error = findError(compactText);
  return error
    ? { transponderId: null, error }
    : { transponderId: compactText.toUpperCase(), error: null };
}

/** Adds the hyphen that a chip prints between two letters and five digits. */
export function formatTransponderId(transponderId: string): string {
  return transponderId.replace(/^([A-Z]{2})(\d{5})$/, '$1-$2');
}
