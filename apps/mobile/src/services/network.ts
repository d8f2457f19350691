import NetInfo from '@react-native-community/netinfo';

/** Also for a move between Wi-Fi and mobile data, which leaves open connections dead without an error. */
export function onConnectionChange(listener: (isOnline: boolean) => void): () => void {
  // Left on, the reachability check calls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let known: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    const connection = isOnline ? type : 'offline';
    const isNews = known === undefined ? !isOnline : connection !== known;
    known = connection;
    if (isNews) listener(isOnline);
  });
}
