import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type UnitSystem = 'metric' | 'imperial';
export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  unitSystem: UnitSystem;
  appearance: Appearance;
  setUnitSystem: (unitSystem: UnitSystem) => void;
  setAppearance: (appearance: Appearance) => void;
}

/** Display preferences. They belong to the device, so they outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (set) => ({
      unitSystem: 'metric',
      appearance: 'system',
      setUnitSystem: (unitSystem): void => {
        set({ unitSystem });
      },
      setAppearance: (appearance): void => {
        set({ appearance });
      },
    }),
    { name: 'firnline:v1:preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function useUnitSystem(): UnitSystem {
  return usePreferences((preferences) => preferences.unitSystem);
}
