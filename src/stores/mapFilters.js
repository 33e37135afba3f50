import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// A budget does not change between visits, so the device keeps the map's filters.
export const useMapFilters = create(
  persist(() => ({ filters: {} }), {
    name: 'mapFilters',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
