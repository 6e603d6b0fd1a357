import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { PhotoProgress } from '@/components/display/PhotoProgress';
import { cancelReading, useReadings } from './readings';

export const useIsReading = (key: string): boolean =>
  useReadings((all) => 'photo' in (all[key] ?? {}));

/** Progress and Cancel while a photo is read, and advice after a poor one. */
export function ReadingStatus({ readingKey }: { readingKey: string }): ReactElement | null {
  const { t } = useTranslation('shelfCheck');
  const reading = useReadings((all) => all[readingKey]);
  if (!reading) return null;
  if ('advice' in reading) {
    const { advice } = reading;
    return (
      <Notice
        tone="warning"
        title={t(`advice.${advice}.title`)}
        message={t(`advice.${advice}.message`)}
      />
    );
  }
  return (
    <PhotoProgress
      photo={reading.photo}
      label={t('reading')}
      value={reading.progress}
      onCancel={() => cancelReading(readingKey)}
    />
  );
}
