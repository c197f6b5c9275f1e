import { create } from 'zustand';

interface Toast {
  title: string;
  message: string;
}

/** The first is on screen; the rest wait, so that none hides another. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: toasts.some(({ title }) => title === toast.title) ? toasts : [...toasts, toast],
  }));
}

export function dismissToast(): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.slice(1) }));
}

export function showReadFailure(): void {
  showToast({
    title: 'Couldn’t read from storage',
    message: 'Nothing was changed. Please try again.',
  });
}
