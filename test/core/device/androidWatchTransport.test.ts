import './registerNativeModules';

import { createAndroidWatchTransport } from '../../../src/core/device/android/androidWatchTransport';
import NativeWatch, { type WatchNode } from '../../../src/core/device/specs/NativeWatch';
import { createFakeNativeEvent } from './FakeNativeEvent';

const NEARBY = { id: 'nearby', isNearby: true };
const REMOTE = { id: 'remote', isNearby: false };

function setUpTransport(nodes: { connected?: WatchNode[]; withApp?: WatchNode[] } = {}) {
  const change = createFakeNativeEvent();
  const liveMessage = createFakeNativeEvent<string>();
  const inbox = new Map([['1-a', '{"version":1}']]);
  Object.assign(NativeWatch, {
    listConnectedNodes: async () => nodes.connected ?? [],
    listNodesWithApp: jest.fn(async () => nodes.withApp ?? []),
    sendMessage: jest.fn(async () => undefined),
    listInbox: async () => [...inbox].map(([id, payload]) => ({ id, byteCount: payload.length })),
    readInboxEntry: async (id: string) => inbox.get(id),
    removeInboxEntry: async (id: string) => inbox.delete(id),
    onChange: change.subscribe,
    onLiveMessage: liveMessage.subscribe,
  });
  return { transport: createAndroidWatchTransport(), change, liveMessage };
}

it.each([
  ['none', {}],
  ['appMissing', { connected: [NEARBY] }],
  ['outOfRange', { withApp: [REMOTE] }],
  ['nearby', { connected: [NEARBY], withApp: [REMOTE, NEARBY] }],
])('reports the presence %s', async (expectedPresence, nodes) => {
  const { transport } = setUpTransport(nodes);

  expect(await transport.getPresence()).toBe(expectedPresence);
});

it('rejects getPresence when the Data Layer is unavailable', async () => {
  const { transport } = setUpTransport();
  jest.mocked(NativeWatch.listNodesWithApp).mockRejectedValue(new Error('ApiException: 17'));

  await expect(transport.getPresence()).rejects.toThrow('17');
});

it('sends only to nearby watches', async () => {
  const { transport } = setUpTransport({ withApp: [REMOTE, NEARBY] });

  await transport.sendMessage('payload');

  expect(jest.mocked(NativeWatch.sendMessage).mock.calls).toEqual([['nearby', 'payload']]);
});

it('rejects sendMessage when no watch is nearby', async () => {
  const { transport } = setUpTransport({ withApp: [REMOTE] });

  await expect(transport.sendMessage('payload')).rejects.toThrow('No nearby watch');
});

it('reads an inbox entry by its id', async () => {
  const { transport } = setUpTransport();

  expect(await transport.readInboxEntry('1-a')).toBe('{"version":1}');
});

it('no longer lists a removed inbox entry', async () => {
  const { transport } = setUpTransport();

  await transport.removeInboxEntry('1-a');

  expect(await transport.listInbox()).toEqual([]);
});

it('reports changes until unsubscribed', () => {
  const { transport, change } = setUpTransport();
  const listener = jest.fn();
  const unsubscribe = transport.subscribeToChanges(listener);

  change.emit();
  unsubscribe();
  change.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers live messages until unsubscribed', () => {
  const { transport, liveMessage } = setUpTransport();
  const listener = jest.fn();
  const unsubscribe = transport.subscribeToLiveMessages(listener);

  liveMessage.emit('first');
  unsubscribe();
  liveMessage.emit('second');

  expect(listener.mock.calls).toEqual([['first']]);
});
