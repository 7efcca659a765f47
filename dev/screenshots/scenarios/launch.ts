import type { Scenario } from '../Scenario';

export const launchScenarios: Scenario[] = [
  {
    name: 'launch-splash',
    prepare: (page) =>
      page.evaluate(() => {
        const { runtime } = window.lapboard;
        runtime.settings.load = () => new Promise(() => undefined);
        runtime.launch();
      }),
  },
  {
    name: 'launch-storage-failed',
    prepare: (page) =>
      page.evaluate(() => {
        window.lapboard.fakes.databases.setFailure(() => true);
        return window.lapboard.runtime.launch();
      }),
  },
  {
    name: 'launch-unexpected-error',
    prepare: (page) =>
      page.evaluate(() => {
        const { rink, settings } = window.lapboard.runtime;
        rink.layout = { loops: [], sections: [] };
        settings.update({ theme: 'system' });
      }),
  },
];
