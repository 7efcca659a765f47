/* eslint no-bitwise: "off" -- the measurement starts with a byte of flags. */
import { isPlausibleBpm } from '../../models/HeartRateSample';

const UINT16_VALUE_FLAG = 0b001;
const CONTACT_MASK = 0b110;
const CONTACT_SUPPORTED_BUT_ABSENT = 0b100;

/**
 * Reads the bpm of a Heart Rate Measurement (0x2A37). Returns null for a truncated payload, a strap
 * without skin contact, or a bpm outside 30–240. Energy and RR intervals follow the bpm and are ignored.
 */
export function parseMeasurementBpm(payload: Uint8Array): number | null {
  const [flags = 0, lowByte, nextByte] = payload;
  const highByte = flags & UINT16_VALUE_FLAG ? nextByte : 0;
  const hasNoContact = (flags & CONTACT_MASK) === CONTACT_SUPPORTED_BUT_ABSENT;
  if (lowByte === undefined || highByte === undefined || hasNoContact) {
    return null;
  }
  const bpm = lowByte | (highByte << 8);
  return isPlausibleBpm(bpm) ? bpm : null;
}
