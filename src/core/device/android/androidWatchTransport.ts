import NativeWatch from '../specs/NativeWatch';
import type { WatchPresence, WatchTransport } from '../WatchTransport';

async function getPresence(): Promise<WatchPresence> {
  const nodesWithApp = await NativeWatch.listNodesWithApp();
  if (nodesWithApp.length > 0) {
    return nodesWithApp.some((node) => node.isNearby) ? 'nearby' : 'outOfRange';
  }
  const connectedNodes = await NativeWatch.listConnectedNodes();
  return connectedNodes.length > 0 ? 'appMissing' : 'none';
}

/** A message to a node that is not nearby would be relayed through Google's servers. */
async function sendMessage(payload: string): Promise<void> {
  const nearbyNodes = (await NativeWatch.listNodesWithApp()).filter((node) => node.isNearby);
  if (nearbyNodes.length === 0) {
    throw new Error('No nearby watch has the app');
  }
  await Promise.all(nearbyNodes.map((node) => NativeWatch.sendMessage(node.id, payload)));
}

export function createAndroidWatchTransport(): WatchTransport {
  return {
    getPresence,
    sendMessage,
    listInbox: () => NativeWatch.listInbox(),
    readInboxEntry: (id) => NativeWatch.readInboxEntry(id),
    removeInboxEntry: (id) => NativeWatch.removeInboxEntry(id),
    subscribeToChanges(listener) {
      const subscription = NativeWatch.onChange(listener);
      return () => subscription.remove();
    },
    subscribeToLiveMessages(listener) {
      const subscription = NativeWatch.onLiveMessage(listener);
      return () => subscription.remove();
    },
  };
}
