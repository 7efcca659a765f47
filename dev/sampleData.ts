export const SAMPLE_TRANSPONDER_ID = 'AB12345';

/** Saturday 9 January 2027, 19:05 local time. */
export const SAMPLE_START_MS = new Date(2027, 0, 9, 19, 5).getTime();

/** The settings of a skater who has completed the first run by linking a transponder. */
export const LINKED_SETTINGS = { transponderId: SAMPLE_TRANSPONDER_ID, isFirstRunComplete: true };
