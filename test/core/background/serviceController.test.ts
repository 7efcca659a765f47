import { type HeadlessAppOptions, launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { PAIRED_STRAP_OPTIONS } from '../../support/heartRate';
import { skateSession } from '../../support/skateSession';

const TEN_MINUTES_MS = 600_000;

async function launchAndSkate(lapDurationsMs: number[], options?: HeadlessAppOptions) {
  const app = await launchHeadlessApp(options);
  await skateSession(app, lapDurationsMs);
  return { ...app, service: app.services.foregroundService.state };
}

describe('the service', () => {
  it('does not run while the app only listens', async () => {
    const { services } = await launchHeadlessApp();

    expect(services.foregroundService.state.startCount).toBe(0);
  });

  it('starts once for a whole session', async () => {
    const { service } = await launchAndSkate([35_200, 34_100]);

    expect(service.startCount).toBe(1);
  });

  it('stops with the session', async () => {
    const { runtime, service } = await launchAndSkate([35_200]);

    await runtime.recorder.stop();

    expect(service.notification).toBeNull();
  });

  it('runs until the stopped ride is stored', async () => {
    const { runtime, service } = await launchAndSkate([35_200]);

    const pendingStop = runtime.recorder.stop();

    expect(service.notification?.text).toBe('1 lap');
    await pendingStop;
  });

  it('stops when the session expires in the background', async () => {
    const { services, service } = await launchAndSkate([35_200]);

    services.appState.setForeground(false);
    await services.clock.advance(6 * TEN_MINUTES_MS);

    expect(service.notification).toBeNull();
  });

  it('is requested for a session that resumes in the background after process death', async () => {
    const app = await launchAndSkate([35_200]);
    const start = jest.fn(async () => undefined);

    await launchHeadlessApp({
      ...app.terminate(),
      prepare({ appState, foregroundService }) {
        appState.setForeground(false);
        return { foregroundService: { ...foregroundService, start } };
      },
    });

    expect(start).toHaveBeenCalledTimes(1);
  });

  it('starts on return to the foreground after Android refused it', async () => {
    const { runtime, services } = await launchHeadlessApp();
    services.appState.setForeground(false);
    runtime.recorder.start();
    await services.clock.advance(1000);
    expect(services.foregroundService.state.startCount).toBe(0);

    services.appState.setForeground(true);

    expect(services.foregroundService.state.startCount).toBe(1);
  });

  it.each([
    [true, PAIRED_STRAP_OPTIONS],
    [false, {}],
  ])('declares usesStrap %s, as the settings do', async (usesStrap, options) => {
    const { service } = await launchAndSkate([], options);

    expect(service.usesStrap).toBe(usesStrap);
  });
});

describe('the notification', () => {
  it('shows the last and the best lap', async () => {
    const { service } = await launchAndSkate([34_100, 35_200]);

    expect(service.notification).toEqual({ title: 'Last lap 35.20 · Best 34.10', text: '2 laps' });
  });

  it('gives the reason of an invalid last lap', async () => {
    const { service } = await launchAndSkate([19_000]);

    expect(service.notification?.title).toBe('Last lap 19.00 (Too short)');
  });

  it('says when timing is offline', async () => {
    const { services, service } = await launchAndSkate([34_100]);

    services.timingFeed.setOffline(true);

    expect(service.notification?.text).toBe('1 lap · Timing offline — reconnecting');
  });

  it('labels a test session', async () => {
    const { services } = await launchHeadlessApp({ settings: { testMode: true } });

    await services.clock.advance(40_000);

    expect(services.foregroundService.state.notification?.text).toBe('1 lap · Test mode');
  });

  it("does not show the previous session's laps", async () => {
    const { runtime, service } = await launchAndSkate([34_100]);

    await runtime.recorder.stop();
    runtime.recorder.start();

    expect(service.notification).toEqual({
      title: 'Session running',
      text: 'Waiting for your first lap',
    });
  });

  it('is not posted again for a section time', async () => {
    const start = jest.fn(async () => undefined);
    const { skater } = await launchAndSkate([], {
      prepare: ({ foregroundService }) => ({ foregroundService: { ...foregroundService, start } }),
    });
    start.mockClear();

    await skater.skateSections([9000, 9000]);

    expect(start).not.toHaveBeenCalled();
  });
});

describe('the notification permission', () => {
  it('is requested once per launch', async () => {
    const { runtime, services } = await launchAndSkate([34_100], {
      prepare({ permissions }) {
        permissions.answers.set('notifications', 'denied');
      },
    });

    await runtime.recorder.stop();
    runtime.recorder.start();
    await services.clock.advance(0);

    expect(services.permissions.requestedNames).toEqual(['notifications']);
  });

  it('does not delay the service while its prompt is open', async () => {
    const { service } = await launchAndSkate([34_100], {
      prepare({ permissions }) {
        permissions.answers.set('notifications', new Promise(() => undefined));
      },
    });

    expect(service.notification?.text).toBe('1 lap');
  });

  it('has the notification posted again once it is granted', async () => {
    const grantsAtStart: boolean[] = [];

    await launchAndSkate([], {
      prepare: ({ foregroundService, permissions }) => ({
        foregroundService: {
          ...foregroundService,
          async start() {
            grantsAtStart.push(permissions.grantedNames.has('notifications'));
          },
        },
      }),
    });

    expect(grantsAtStart).toEqual([false, true]);
  });
});

describe('the question whether to end the session', () => {
  it('arrives as a notification after 10 minutes without a passing', async () => {
    const { services, service } = await launchAndSkate([34_100]);

    await services.clock.advance(TEN_MINUTES_MS - 1);
    expect(service.alert).toBeNull();
    await services.clock.advance(1);

    expect(service.alert?.title).toBe('Still skating?');
  });

  it('is withdrawn by the next passing', async () => {
    const { skater, service } = await launchAndSkate([34_100]);

    await skater.crossLoop('corner1Exit', TEN_MINUTES_MS + 1000);

    expect(service.alert).toBeNull();
  });

  it('is withdrawn when it is answered in the app', async () => {
    const { runtime, services, service } = await launchAndSkate([34_100]);

    await services.clock.advance(TEN_MINUTES_MS);
    runtime.idleMonitor.dismissEndPrompt();

    expect(service.alert).toBeNull();
  });
});
