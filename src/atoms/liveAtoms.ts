import { atom } from 'jotai/vanilla';

import { settingsAtom } from './runtimeAtoms';
import { feedStatusAtom, sessionPhaseAtom, sessionRecordAtom } from './sessionAtoms';

export type LiveStatus =
  'noTransponder' | 'waiting' | 'connected' | 'offline' | 'testMode' | 'stopped';

export const liveStatusAtom = atom((get): LiveStatus => {
  const { testMode, transponderId } = get(settingsAtom);
  if (testMode) {
    return 'testMode';
  }
  if (transponderId === null) {
    return 'noTransponder';
  }
  if (get(sessionPhaseAtom) === 'stopped') {
    return 'stopped';
  }
  if (get(feedStatusAtom) === 'offline') {
    return 'offline';
  }
  return get(sessionRecordAtom)?.passings.length ? 'connected' : 'waiting';
});
