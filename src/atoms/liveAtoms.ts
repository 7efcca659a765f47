import { atom } from 'jotai/vanilla';

import { settingsAtom } from './runtimeAtoms';
import { feedStatusAtom, sessionPhaseAtom, sessionRecordAtom } from './sessionAtoms';

export type LiveStatus =
  'noTransponder' | 'waiting' | 'connecting' | 'connected' | 'offline' | 'testMode' | 'stopped';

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
  if (!get(sessionRecordAtom)?.passings.length) {
    return 'waiting';
  }
  // Stop closes the subscription before the ride is stored, and that is no reconnection.
  const isAwaitingReply = get(feedStatusAtom) === null && get(sessionPhaseAtom) !== 'stopping';
  return isAwaitingReply ? 'connecting' : 'connected';
});
