import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getNumberFormatSettings, uses24HourClock } from 'react-native-localize';

import { createHttpTimingFeed } from '../../feed/httpTimingFeed';
import type { DeviceServices } from '../DeviceServices';
import NativeVibration from '../specs/NativeVibration';
import { createAndroidAppState } from './androidAppState';
import { createAndroidCamera } from './androidCamera';
import { createAndroidClock } from './androidClock';
import { createAndroidDatabases } from './androidDatabases';
import { createAndroidDisplay } from './androidDisplay';
import { createAndroidFileService } from './androidFileService';
import { createAndroidForegroundService } from './androidForegroundService';
import { createAndroidNetwork } from './androidNetwork';
import { createAndroidPermissions } from './androidPermissions';
import { createAndroidSpeech } from './androidSpeech';
import { createAndroidStrapAdapter } from './androidStrapAdapter';
import { createAndroidWatchTransport } from './androidWatchTransport';

const KEY_VALUE_DATABASE_NAME = 'settings';

export function createAndroidServices(timingFeedUrl: string | null): DeviceServices {
  const appState = createAndroidAppState();
  const clock = createAndroidClock(appState);
  const network = createAndroidNetwork();

  return {
    appState,
    camera: createAndroidCamera(),
    clock,
    databases: createAndroidDatabases(),
    display: createAndroidDisplay(appState),
    files: createAndroidFileService(),
    foregroundService: createAndroidForegroundService(clock),
    keyValueStore: createAsyncStorage(KEY_VALUE_DATABASE_NAME),
    locale: {
      uses24HourClock,
      getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
    },
    network,
    permissions: createAndroidPermissions(Number(Platform.Version)),
    speech: createAndroidSpeech(),
    strap: createAndroidStrapAdapter(),
    timingFeed:
      timingFeedUrl === null
        ? null
        : createHttpTimingFeed({ baseUrl: timingFeedUrl, clock, network }),
    vibration: { vibrate: (patternMs) => NativeVibration.vibrate(patternMs) },
    watch: createAndroidWatchTransport(),
  };
}
