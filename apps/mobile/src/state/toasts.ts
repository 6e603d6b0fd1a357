import { create } from 'zustand';

interface ToastOptions {
  tone?: 'neutral' | 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastId = 0;

/** Shows a short message in place of any earlier one. */
export function showToast(message: string, options: ToastOptions = {}): void {
  lastId += 1;
  useToast.setState({ toast: { ...options, id: lastId, message } });
}

export function dismissToast(id: number): void {
  useToast.setState(({ toast }) => ({ toast: toast?.id === id ? null : toast }));
}
