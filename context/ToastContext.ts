import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  kind: 'success' | 'error' | 'info';
  message: string;
}

type ShowToast = (toast: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
