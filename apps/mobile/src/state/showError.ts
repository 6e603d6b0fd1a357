import { errorMessage } from '@/i18n/errors';
import { showToast } from './toasts';

export const showError = (error: unknown): void =>
  showToast(errorMessage(error), { tone: 'danger' });
