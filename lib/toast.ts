import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export const toastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

/** Briefly reports the outcome of an action that has no form to show it in. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  toastStore.setState({ toast: { message, tone } });
}
