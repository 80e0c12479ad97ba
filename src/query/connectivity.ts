import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Connects TanStack Query's online and focus state to the phone's. */
export function observeConnectivity(apiUrl: string): void {
  // By default NetInfo probes a Google address. What matters is whether our server answers.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    // Both values are null until they are known.
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS reports no network changes to an app in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
