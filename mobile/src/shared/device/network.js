import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(healthUrl, onChange) {
  // Left alone, NetInfo probes a third party's host.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityTest: async (response) => response.status === 200 });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
