import { useStore } from 'zustand';
import { settingsStore } from '@/lib/settings';

export function useDirection(): 'rtl' | 'ltr' {
  return useStore(settingsStore, (settings) => (settings.locale === 'ar' ? 'rtl' : 'ltr'));
}
