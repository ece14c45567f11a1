import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface Conditions {
  online: boolean;
  foreground: boolean;
}

/** Reports whether the device has a network and the app is in front: at once, then on each change. */
export function watchConditions(report: (conditions: Conditions) => void): () => void {
  let online = true;
  let watching = true;
  const tell = () => report({ online, foreground: AppState.currentState !== 'background' });
  const onNetwork = ({ isConnected = true }: NetworkState) => {
    if (!watching || isConnected === online) return;
    online = isConnected;
    tell();
  };

  const network = addNetworkStateListener(onNetwork);
  const appState = AppState.addEventListener('change', tell);
  tell();
  void getNetworkStateAsync().then(onNetwork);
  return () => {
    watching = false;
    network.remove();
    appState.remove();
  };
}
