import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '../stores/connection';
import { api } from './api';

const PROBE_EVERY_MS = 3000;

// Left on, NetInfo would poll a Google host. Our own calls show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

let probing = false;

// Any answer from the server ends the offline state.
const probe = async () => {
  if (
    useConnection.getState().offline &&
    focusManager.isFocused() &&
    !probing
  ) {
    probing = true;
    await Promise.allSettled([api.get('/health', { quiet: true })]);
    probing = false;
  }
};

export const watchConnection = () => {
  onlineManager.setEventListener(setOnline =>
    useConnection.subscribe(({ offline }) => setOnline(!offline)),
  );
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      useConnection.setState({ offline: true });
    } else {
      probe();
    }
  });
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probe, PROBE_EVERY_MS);

  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
};
