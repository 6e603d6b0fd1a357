import type { ReplyOf } from '@rafta/types';
import { listCircles, type Circle } from '@rafta/types/endpoints/circles';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/client';
import { useEndpoint } from '@/api/queries';

const POLL_MS = 15_000;

/** Asks again while it is in view, so that a friend who joins appears. */
export function useCircles(enabled = true): UseQueryResult<ReplyOf<typeof listCircles>, ApiError> {
  return useEndpoint(listCircles, {}, { enabled, refetchInterval: useIsFocused() && POLL_MS });
}

export function useCircleName(): (circle: Circle) => string {
  const { t } = useTranslation('circles');
  return ({ name }) => name ?? t('unnamed');
}
