import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a third party's server. Only our own server's replies matter.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains a connection or changes to another. Returns an unsubscribe. */
export function onReconnect(listener: () => void): () => void {
  let previous: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const connection = isConnected ? type : 'none';
    if (isConnected && previous !== undefined && previous !== connection) listener();
    previous = connection;
  });
}
