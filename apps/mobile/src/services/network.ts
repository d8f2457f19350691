import NetInfo from '@react-native-community/netinfo';

export function onConnectionChange(listener: (isOnline: boolean) => void): () => void {
  // Left on, the reachability check calls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
