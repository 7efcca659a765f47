/** The entry of `npm run android:dev`: the real Android services with the simulated rink's address. */
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../../src/app/App';
import { createAppRuntime } from '../../src/app/createAppRuntime';
import { createAndroidServices } from '../../src/core/device/android/androidServices';
import { loadRinkConfig } from '../../src/core/rinkConfig';
import { RINK_PORT } from './rinkPort';

const timingFeedUrl = `http://127.0.0.1:${RINK_PORT}/rink`;
const runtime = createAppRuntime(createAndroidServices(timingFeedUrl), {
  ...loadRinkConfig(),
  timingFeedUrl,
});
runtime.launch();

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
