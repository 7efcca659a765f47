/** Import first. Registers the app's TurboModules without methods: each test assigns its own fakes. */
import { NativeModules } from 'react-native';

Object.assign(NativeModules, {
  LapboardClock: {},
  LapboardDisplay: {},
  LapboardSession: {},
  LapboardSpeech: {},
  LapboardVibration: {},
  LapboardWatch: {},
  // netinfo reads its module on import. Its JavaScript runs unchanged.
  RNCNetInfo: {
    getCurrentState: async () => ({ type: 'unknown', isConnected: null }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
});
