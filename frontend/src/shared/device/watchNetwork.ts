import NetInfo from '@react-native-community/netinfo';

// By default, iOS would ask a host of Google's every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with the present state and each change. An unknown state counts as online. */
export function watchNetwork(
  listener: (isOnline: boolean) => void
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false)
  );
}
