import { device } from './state';

export const appState = {
  get currentState() {
    return device.appState;
  },
  addEventListener(type, listener) {
    const listeners = device.process.appStateListeners;
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    const listeners = device.process.networkListeners;
    listeners.add(listener);
    listener({ isConnected: device.isOnline, type: 'wifi' });
    return () => listeners.delete(listener);
  },
};

export const lockScreen = { setShowOver: (isShown) => void (device.showsOverLockScreen = isShown) };

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void device.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void device.awakeTags.delete(tag),
};

export const audio = {
  setAudioModeAsync: async () => undefined,
  createAudioPlayer() {
    let isPlaying = false;
    const setPlaying = (next: boolean) => {
      device.soundsPlaying += Number(next) - Number(isPlaying);
      isPlaying = next;
    };
    return { loop: false, play: () => setPlaying(true), pause: () => setPlaying(false) };
  },
};

export const linking = {
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
  openURL: async (url) => void device.openedUrls.push(url),
  openSettings: async () => void device.openedUrls.push('app-settings:'),
};

async function pickPhoto() {
  return { assets: device.photoToPick && [{ uri: device.photoToPick, width: 3000, height: 4000 }] };
}

export const imagePicker = {
  CameraType: { front: 'front' },
  requestCameraPermissionsAsync: async () => ({ granted: device.willAllow }),
  launchCameraAsync: pickPhoto,
  launchImageLibraryAsync: pickPhoto,
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (base64) => ({
      resize: () => ({ renderAsync: async () => ({ saveAsync: async () => ({ base64 }) }) }),
    }),
  },
};
