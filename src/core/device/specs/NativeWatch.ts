import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface WatchNode {
  id: string;
  isNearby: boolean;
}

export interface InboxEntry {
  id: string;
  byteCount: number;
}

/** The three Data Layer calls reject without Play services or a watch companion app. */
export interface Spec extends TurboModule {
  /** Lists the reachable watches, with or without the app. */
  listConnectedNodes(): Promise<WatchNode[]>;
  /** Lists the watches that have the app, reachable or not. */
  listNodesWithApp(): Promise<WatchNode[]>;
  sendMessage(nodeId: string, payload: string): Promise<void>;
  listInbox(): Promise<InboxEntry[]>;
  readInboxEntry(id: string): Promise<string>;
  removeInboxEntry(id: string): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
  readonly onLiveMessage: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapboardWatch');
