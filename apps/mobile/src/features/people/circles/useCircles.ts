import type { ReplyOf } from '@rafta/types';
import { listCircles, type Circle } from '@rafta/types/endpoints/circles';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/client';
import { useEndpoint } from '@/api/queries';

export function useCircles(enabled = true): UseQueryResult<ReplyOf<typeof listCircles>, ApiError> {
  return useEndpoint(listCircles, {}, { enabled });
}

export function useCircleName(): (circle: Circle) => string {
  const { t } = useTranslation('circles');
  return ({ name }) => name ?? t('unnamed');
}
