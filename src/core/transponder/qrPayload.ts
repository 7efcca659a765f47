import { parseTransponderId } from './transponderId';

/** The capacity of the largest QR code. */
export const MAX_PAYLOAD_LENGTH = 7089;

const URL_PARAMETER_PATTERN = /[?&#]([^?&#=\s]*)=([^?&#\s"]*)/g;
const ID_PARAMETER_NAME_PATTERN = /transponder|chip/i;

/** The host after `://` or `www.`, or at the start of a URL that has no scheme. */
const URL_HOST_PATTERN = /(?::\/\/|\bwww\.)[\w.:@-]*|^[\w.-]+\.[a-z]{2,}(?=[/?#]|$)/gi;

const PRINTED_ID_PATTERN = /(?<![a-z\d%])[a-z]{2}-?\d{5}(?![a-z\d])/gi;

/** Unlike `decodeURIComponent`, it does not throw on a malformed escape. */
function decodeAsciiEscapes(text: string): string {
  return text.replace(/%[0-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
}

/** The digit is required so that a word of seven letters is not taken for an ID. */
function parseIdWithDigit(text: string): string | null {
  const { transponderId } = parseTransponderId(text);
  return transponderId !== null && /\d/.test(transponderId) ? transponderId : null;
}

/** Null unless `candidates` hold exactly one distinct ID. */
function findSingleId(candidates: string[]): string | null {
  const [firstId = null, ...otherIds] = new Set(
    candidates.map(parseIdWithDigit).filter((id) => id !== null),
  );
  return otherIds.length === 0 ? firstId : null;
}

function listIdParameterValues(payload: string): string[] {
  return [...payload.matchAll(URL_PARAMETER_PATTERN)]
    .filter(([, name = '']) => ID_PARAMETER_NAME_PATTERN.test(name))
    .map(([, , value = '']) => decodeAsciiEscapes(value.replaceAll('+', ' ')));
}

function listPrintedIds(payload: string): string[] {
  const text = decodeAsciiEscapes(payload.trim()).replace(URL_HOST_PATTERN, ' ');
  return text.match(PRINTED_ID_PATTERN) ?? [];
}

/** Returns the transponder ID in a QR code's payload, or null when it has none or is ambiguous. */
export function extractTransponderId(payload: string): string | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return null;
  }
  return (
    parseIdWithDigit(payload) ??
    findSingleId(listIdParameterValues(payload)) ??
    findSingleId(listPrintedIds(payload))
  );
}
