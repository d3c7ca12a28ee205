import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { User } from './api/types';

export interface Settings {
  locale: User['locale'];
  theme: User['theme'];
  playbackRate: number;
}

/** This phone's settings. `setState` saves them. */
export const settingsStore = create<Settings>()(
  persist((): Settings => ({ locale: 'ar', theme: 'system', playbackRate: 1 }), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
