import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// `regionCode` is the Prices tab's region at any level, or null for the country.
// `dongCode` is the dong last chosen there or in the office ranking.
export const useLastRegion = create(
  persist(() => ({ regionCode: null, dongCode: null, type: 'apartment' }), {
    name: 'lastRegion',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
