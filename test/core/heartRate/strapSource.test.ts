import { max, pairs } from 'd3-array';

import { type HeadlessApp, launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { PAIRED_STRAP_OPTIONS, readSessionSamples } from '../../support/heartRate';
import { skateSession } from '../../support/skateSession';

async function startStrapSession(options = {}) {
  const app = await launchHeadlessApp({ ...PAIRED_STRAP_OPTIONS, ...options });
  app.runtime.recorder.start();
  await app.services.clock.advance(0);
  return app;
}

function getReading({ runtime }: HeadlessApp) {
  return runtime.heartRate.reading.get();
}

describe('measurements', () => {
  it('shows the bpm before a session starts', async () => {
    const app = await launchHeadlessApp(PAIRED_STRAP_OPTIONS);

    expect(getReading(app)).toEqual({ status: 'live', bpm: 150 });
  });

  it('reads the bpm from a packet with two RR intervals', async () => {
    const app = await startStrapSession();

    app.services.strap.state.payload = [0x16, 162, 0x7b, 0x01, 0x7c, 0x01];
    await app.services.clock.advance(1000);

    expect(getReading(app).bpm).toBe(162);
  });

  it('stores every measurement of a steady pulse', async () => {
    const app = await startStrapSession();

    await skateSession(app, [34_000]);
    await app.runtime.recorder.stop();

    const samples = await readSessionSamples(app);
    expect(samples).toHaveLength(34);
    expect(samples[0]).toMatchObject({ bpm: 150, source: 'strap' });
  });

  it('stamps samples in feed time when the device clock is changed', async () => {
    const app = await startStrapSession();

    app.services.clock.shiftWallTime(3_600_000);
    await app.services.clock.advance(6000);

    expect((await readSessionSamples(app))[0]?.timestampMs).toBe(SAMPLE_START_MS + 1000);
  });

  it('does not store a bpm outside 30–240', async () => {
    const app = await startStrapSession();

    app.services.strap.state.bpm = 241;
    await app.services.clock.advance(10_000);

    expect(await readSessionSamples(app)).toEqual([]);
  });

  it('keeps the reading across one unusable packet', async () => {
    const app = await startStrapSession();

    app.services.strap.state.bpm = 241;
    await app.services.clock.advance(1000);

    expect(getReading(app).bpm).toBe(150);
  });

  it('clears the reading after 5 s without skin contact', async () => {
    const app = await startStrapSession();

    app.services.strap.state.payload = [0x04, 150];
    await app.services.clock.advance(5000);

    expect(getReading(app)).toEqual({ status: 'noPulse' });
  });

  it('keeps one connection while the strap has no skin contact', async () => {
    const { services } = await startStrapSession();

    services.strap.state.payload = [0x04, 150];
    await services.clock.advance(60_000);

    expect(services.strap.state.connectionAttemptsMs).toHaveLength(1);
  });
});

describe('reconnection', () => {
  it('clears the reading when the strap is lost', async () => {
    const app = await startStrapSession();

    app.services.strap.state.bpm = null;
    await app.services.clock.advance(1000);

    expect(getReading(app)).toEqual({ status: 'reconnecting' });
  });

  it('leaves a gap in the samples while the strap is gone for 60 s', async () => {
    const app = await startStrapSession();
    const { clock, strap } = app.services;

    await clock.advance(10_000);
    strap.state.bpm = null;
    await clock.advance(60_000);
    strap.state.bpm = 155;
    await clock.advance(15_000);

    const samples = await readSessionSamples(app);
    const gapsMs = pairs(samples, (earlier, later) => later.timestampMs - earlier.timestampMs);
    expect(max(gapsMs)).toBeGreaterThanOrEqual(60_000);
    expect([...new Set(samples.map(({ bpm }) => bpm))]).toEqual([150, 155]);
  });

  it('begins storing samples when the strap first advertises 60 s after Start', async () => {
    const app = await startStrapSession({ strapBpm: undefined });

    await app.services.clock.advance(60_000);
    app.services.strap.state.bpm = 150;
    await app.services.clock.advance(10_000);

    expect(await readSessionSamples(app)).not.toEqual([]);
  });

  it('retries every 5 s', async () => {
    const { services } = await startStrapSession({ strapBpm: undefined });

    await services.clock.advance(20_000);

    expect(services.strap.state.connectionAttemptsMs).toEqual([0, 5000, 10_000, 15_000, 20_000]);
  });

  it('scans once every 30 s, within the limit, while the strap is away for 2 minutes', async () => {
    const { services } = await startStrapSession({ strapBpm: undefined });

    await services.clock.advance(120_000);

    expect(services.strap.state.scanStartsMs).toEqual([0, 30_000, 60_000, 90_000, 120_000]);
  });

  it('scans, then connects, when the stored address fails until a scan has seen it', async () => {
    const app = await startStrapSession({
      prepare(services: HeadlessApp['services']) {
        PAIRED_STRAP_OPTIONS.prepare(services);
        services.strap.state.isAddressCached = false;
      },
    });

    expect(app.services.strap.state).toMatchObject({ scanStartsMs: [0], openScanCount: 0 });
    expect(getReading(app).bpm).toBe(150);
  });

  it("does not connect early when a scan sees another skater's strap", async () => {
    const { services } = await startStrapSession({ strapBpm: undefined });

    services.strap.state.otherStraps = [{ deviceId: 'other', name: 'Other', rssiDbm: -40 }];
    await services.clock.advance(4000);

    expect(services.strap.state.connectionAttemptsMs).toEqual([0]);
  });

  it('keeps retrying when scans fail', async () => {
    const app = await startStrapSession({ strapBpm: undefined });

    app.services.strap.state.scanError = 'locationOff';
    await app.services.clock.advance(31_000);
    app.services.strap.state.bpm = 150;
    await app.services.clock.advance(5000);

    expect(getReading(app).bpm).toBe(150);
  });

  it('clears the reading after 5 s of silence on an open connection', async () => {
    const app = await startStrapSession();

    app.services.strap.state.isSilent = true;
    await app.services.clock.advance(5000);

    expect(getReading(app).bpm).toBeUndefined();
  });

  it('replaces a connection that stays silent', async () => {
    const { services } = await startStrapSession();

    services.strap.state.isSilent = true;
    await services.clock.advance(20_000);

    expect(services.strap.state.connectionAttemptsMs).toHaveLength(2);
    expect(services.strap.state.openConnectionCount).toBe(1);
  });
});

describe('Bluetooth access', () => {
  it('makes no attempt while Bluetooth is off', async () => {
    const app = await startStrapSession();

    app.services.strap.setBluetoothState('off');
    await app.services.clock.advance(60_000);

    expect(getReading(app)).toEqual({ status: 'bluetoothOff' });
    expect(app.services.strap.state.connectionAttemptsMs).toHaveLength(1);
  });

  it('connects when Bluetooth is switched back on', async () => {
    const app = await startStrapSession();

    app.services.strap.setBluetoothState('off');
    await app.services.clock.advance(10_000);
    app.services.strap.setBluetoothState('on');
    await app.services.clock.advance(0);

    expect(getReading(app).bpm).toBe(150);
  });

  it("connects after the permission is granted in the system's settings", async () => {
    const app = await startStrapSession({ prepare: undefined });

    app.services.appState.setForeground(false);
    app.services.permissions.grantedNames.add('bluetooth');
    app.services.appState.setForeground(true);
    await app.services.clock.advance(0);

    expect(getReading(app).bpm).toBe(150);
  });

  it('does not prompt for Bluetooth at launch or at Start', async () => {
    const { services } = await startStrapSession({ prepare: undefined });

    expect(services.permissions.requestedNames).not.toContain('bluetooth');
  });
});

describe('radio use', () => {
  it('disconnects in the background without a session', async () => {
    const { services } = await launchHeadlessApp(PAIRED_STRAP_OPTIONS);

    services.appState.setForeground(false);
    await services.clock.advance(60_000);

    expect(services.strap.state).toMatchObject({ openConnectionCount: 0, scanStartsMs: [] });
  });

  it('stays connected in the background during a session', async () => {
    const app = await startStrapSession();

    app.services.appState.setForeground(false);
    await app.services.clock.advance(60_000);

    expect(getReading(app).bpm).toBe(150);
    expect(app.services.strap.state.connectionAttemptsMs).toHaveLength(1);
  });

  it('disconnects when the session ends in the background', async () => {
    const { runtime, services } = await startStrapSession();

    services.appState.setForeground(false);
    await runtime.recorder.stop();

    expect(services.strap.state.openConnectionCount).toBe(0);
  });

  it('disconnects when another source is selected', async () => {
    const { runtime, services } = await startStrapSession();

    runtime.settings.update({ hrSource: 'none' });

    expect(services.strap.state.openConnectionCount).toBe(0);
  });
});
