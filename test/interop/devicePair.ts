import { launchHeadlessApp } from '../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../dev/sampleData';
import { createWatchSamples } from '../../dev/sampleWatchMessages';
import type { startWatchDriver } from '../../dev/wear/watchDriver';
import type { RidePassing } from '../../src/models/Passing';
import { sortLoops } from '../../src/models/RinkLayout';
import { pairWatch } from '../support/watchSyncSupport';

const SECTION_MS = 10_000;
const MAX_EXCHANGED_PACKET_COUNT = 1000;

type WatchDriver = ReturnType<typeof startWatchDriver>;
type WatchCommand = Parameters<WatchDriver['sendCommand']>[0];

interface Packet {
  destination: 'phoneInbox' | 'phoneLive' | 'watch';
  bytes: Buffer;
}

export type DevicePair = Awaited<ReturnType<typeof createDevicePair>>;

/**
 * The TypeScript runtime and the Kotlin core on one virtual clock and one rink. The phone is linked
 * and the watch is new. What either sends waits in `packets` until it is delivered.
 */
export async function createDevicePair(driver: WatchDriver) {
  const packets: Packet[] = [];
  await driver.sendCommand({ type: 'reset' });
  let watch = await driver.sendCommand({ type: 'setClock', epochMs: SAMPLE_START_MS });
  let phone = await launchHeadlessApp({ prepare: pairWatch });
  let skatedSectionCount = 0;

  async function collectPhonePackets(): Promise<void> {
    await phone.services.clock.advance(0);
    for (const payload of phone.services.watch.takeSentPayloads()) {
      packets.push({ destination: 'watch', bytes: Buffer.from(payload) });
    }
  }

  async function commandWatch(command: WatchCommand): Promise<void> {
    watch = await driver.sendCommand(command);
    for (const { path, payloadBase64 } of watch.sentPayloads) {
      const destination = path === '/lapboard/live' ? 'phoneLive' : 'phoneInbox';
      packets.push({ destination, bytes: Buffer.from(payloadBase64, 'base64') });
    }
  }

  async function deliverPacket({ destination, bytes }: Packet): Promise<void> {
    if (destination === 'watch') {
      await commandWatch({ type: 'deliver', payloadBase64: bytes.toString('base64') });
    } else if (destination === 'phoneLive') {
      phone.services.watch.receiveLivePayload(bytes.toString());
    } else {
      phone.services.watch.receivePayload(bytes.toString());
    }
    await collectPhonePackets();
  }

  /** Delivers in order, answers included. Throws when the devices never stop answering each other. */
  async function exchangePackets(): Promise<void> {
    await collectPhonePackets();
    for (let packetCount = 0; packets.length > 0; packetCount += 1) {
      if (packetCount === MAX_EXCHANGED_PACKET_COUNT) {
        throw new Error(`Packets remain after ${MAX_EXCHANGED_PACKET_COUNT} deliveries`);
      }
      await deliverPacket(packets.shift()!);
    }
  }

  /** Crosses one loop every 10 s, with heart rate on the watch. The first ever is the finish loop. */
  async function skateSections(sectionCount: number): Promise<RidePassing[]> {
    const loops = sortLoops(phone.runtime.rink.layout);
    const startMs = phone.skater.getRinkTimeMs();
    const passings: RidePassing[] = [];
    while (passings.length < sectionCount) {
      const loop = loops[skatedSectionCount++ % loops.length]!;
      const { transponderId, ...passing } = await phone.skater.crossLoop(loop.id, SECTION_MS);
      passings.push(passing);
    }
    const heartRateSamples = createWatchSamples(startMs + 1000, phone.skater.getRinkTimeMs());
    await commandWatch({ type: 'skate', passings, heartRateSamples });
    return passings;
  }

  return {
    packets,
    getPhone: () => phone,
    getWatch: () => watch,
    collectPhonePackets,
    commandWatch,
    deliverPacket,
    exchangePackets,
    skateSections,

    async advanceClocks(durationMs: number) {
      await phone.services.clock.advance(durationMs);
      await commandWatch({ type: 'advanceBy', durationMs });
    },

    async restartPhone() {
      phone = await launchHeadlessApp({ ...phone.terminate(), prepare: pairWatch });
    },
  };
}
