// Only the device is fake. The stores, the services, axios and the server are the real ones.
process.env.CPR_API_URL = require('./device/radio').APP_API_URL;

jest.mock('axios', () => require('./device/radio').loadAxios());
jest.mock('@notifee/react-native', () => require('./device/notifications').loadNotifee());
jest.mock('expo-location', () => require('./device/location').expoLocation);
jest.mock('expo-task-manager', () => require('./device/location').expoTaskManager);
jest.mock('expo-secure-store', () => require('./device/storage').secureStore);
jest.mock('react-native-mmkv', () => require('./device/storage').mmkv);
jest.mock('@react-native-community/netinfo', () => require('./device/system').netInfo);
jest.mock('expo-audio', () => require('./device/system').audio);
jest.mock('expo-keep-awake', () => require('./device/system').keepAwake);
jest.mock('expo-image-picker', () => require('./device/system').imagePicker);
jest.mock('expo-image-manipulator', () => require('./device/system').imageManipulator);
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: require('./device/system').linking,
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./device/system').appState,
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: require('../app.config').default } };
});

if (process.env.EXPO_OS === 'android') globalThis.expo.modules.LockScreen = require('./device/system').lockScreen;

// Native views, as their makers fake them.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('@rnmapbox/maps/setup-jest');
