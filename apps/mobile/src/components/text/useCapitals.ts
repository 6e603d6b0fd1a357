import { useLanguage } from '@/i18n';

/** Capitals by the app's language: `textTransform` would follow the phone's, and lose Turkish İ. */
export function useCapitals(): (text: string) => string {
  const language = useLanguage();
  return (text) => text.toLocaleUpperCase(language);
}
