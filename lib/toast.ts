import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

interface ToastState {
  toast: Toast | null;
  /** A sheet covers the app's own window, so while one is open it shows the toast instead. */
  openSheetCount: number;
}

export const toastStore = create<ToastState>()(() => ({ toast: null, openSheetCount: 0 }));

/** Briefly reports the outcome of an action that has no form to show it in. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  toastStore.setState({ toast: { message, tone } });
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  toastStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () =>
    toastStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
