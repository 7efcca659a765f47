import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createAppRuntime } from './src/app/createAppRuntime';
import { createAndroidServices } from './src/core/device/android/androidServices';
import { loadRinkConfig } from './src/core/rinkConfig';

// Created outside React: the session's service loads this file without an activity.
const rink = loadRinkConfig();
const runtime = createAppRuntime(createAndroidServices(rink.timingFeedUrl), rink);
runtime.launch();

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
