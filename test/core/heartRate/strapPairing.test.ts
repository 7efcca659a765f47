import fc from 'fast-check';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { addAdvertisement } from '../../../src/core/heartRate/discoveredStraps';
import { PAIRED_STRAP_SETTINGS } from '../../fakes/FakeStrapAdapter';

async function openPairing() {
  const { runtime, services } = await launchHeadlessApp({ strapBpm: 150 });
  const { bluetooth, pairing } = runtime.heartRate;
  await bluetooth.requestPermission();
  const close = pairing.open();
  await services.clock.advance(0);
  return {
    ...services,
    settings: runtime.settings,
    pairing,
    close,
    found: pairing.straps.get()[0]!,
  };
}

describe('pairing', () => {
  it('keeps the connection that it opened once the strap is saved', async () => {
    const { pairing, found, clock, strap, close } = await openPairing();

    pairing.pairStrap(found);
    await clock.advance(1000);
    close();

    expect(strap.state).toMatchObject({ connectionAttemptsMs: [0], openConnectionCount: 1 });
  });

  it('saves a strap that is connected but has no skin contact', async () => {
    const { pairing, found, clock, strap, settings } = await openPairing();

    strap.state.payload = [0x04, 0];
    pairing.pairStrap(found);
    await clock.advance(0);

    expect(settings.get()).toMatchObject(PAIRED_STRAP_SETTINGS);
  });

  it('saves a strap whose first connection attempt fails', async () => {
    const { pairing, found, clock, strap, settings } = await openPairing();

    strap.state.isAddressCached = false;
    pairing.pairStrap(found);
    await clock.advance(5000);

    expect(settings.get()).toMatchObject(PAIRED_STRAP_SETTINGS);
  });

  it('saves nothing when it is closed before the first measurement', async () => {
    const { pairing, found, clock, strap, settings, close } = await openPairing();

    pairing.pairStrap(found);
    close();
    await clock.advance(5000);

    expect(settings.get().strapDeviceId).toBeNull();
    expect(strap.state.openConnectionCount).toBe(0);
  });

  it('stops scanning after 20 s', async () => {
    const { clock, strap } = await openPairing();

    await clock.advance(20_000);

    expect(strap.state.openScanCount).toBe(0);
  });

  it('stops scanning in the background', async () => {
    const { appState, strap } = await openPairing();

    appState.setForeground(false);

    expect(strap.state.openScanCount).toBe(0);
  });

  it('scans again on return to the foreground', async () => {
    const { appState, strap } = await openPairing();

    appState.setForeground(false);
    appState.setForeground(true);

    expect(strap.state.openScanCount).toBe(1);
  });

  it('keeps the watch as the source when the strap is removed', async () => {
    const { pairing, settings } = await openPairing();

    settings.update({ ...PAIRED_STRAP_SETTINGS, hrSource: 'watch' });
    pairing.removeStrap();

    expect(settings.get()).toMatchObject({ hrSource: 'watch', strapDeviceId: null });
  });

  it("never reaches Android's scan limit, however often a search is restarted", async () => {
    const delaysArbitrary = fc.array(fc.nat(8000), { minLength: 6, maxLength: 15 });

    await fc.assert(
      fc.asyncProperty(delaysArbitrary, async (delaysMs) => {
        const { pairing, clock, strap } = await openPairing();

        for (const delayMs of delaysMs) {
          await clock.advance(delayMs);
          pairing.startScan();
        }
        await clock.advance(30_000);

        expect(strap.state.throttledScanCount).toBe(0);
        expect(pairing.straps.get()).toHaveLength(1);
      }),
      { numRuns: 20 },
    );
  });
});

describe('addAdvertisement', () => {
  const advertisement = { deviceId: 'a', name: 'Strap A', rssiDbm: -60 };

  it.each([
    [-65, 'strong'],
    [-66, 'fair'],
    [-80, 'fair'],
    [-81, 'weak'],
    [null, 'weak'],
  ])('rates an RSSI of %s dBm as %s', (rssiDbm, expectedLevel) => {
    expect(addAdvertisement([], { ...advertisement, rssiDbm })[0]?.signalLevel).toBe(expectedLevel);
  });

  it('lists the stronger strap first', () => {
    const straps = [{ deviceId: 'b', name: null, rssiDbm: -90 }, advertisement].reduce(
      addAdvertisement,
      [],
    );

    expect(straps.map(({ deviceId }) => deviceId)).toEqual(['a', 'b']);
  });

  it('keeps the strongest level when the signal fluctuates', () => {
    const straps = [advertisement, { ...advertisement, rssiDbm: -90 }].reduce(addAdvertisement, []);

    expect(straps).toEqual([{ deviceId: 'a', name: 'Strap A', signalLevel: 'strong' }]);
  });

  it.each([null, ' '])('keeps the name when a later advertisement has %j', (name) => {
    const straps = [advertisement, { ...advertisement, name }].reduce(addAdvertisement, []);

    expect(straps[0]?.name).toBe('Strap A');
  });
});
