import { create } from 'zustand';

export const useConnection = create(() => ({ offline: false }));

// True with no network, and also while the server cannot be reached.
export const useOffline = () => useConnection(state => state.offline);
