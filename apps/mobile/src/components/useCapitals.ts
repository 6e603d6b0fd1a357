import { useTranslation } from 'react-i18next';

/** Capitals by the app's language: `textTransform` would follow the phone's, and lose Turkish İ. */
export function useCapitals(): (text: string) => string {
  const { i18n } = useTranslation();
  return (text) => text.toLocaleUpperCase(i18n.language);
}
