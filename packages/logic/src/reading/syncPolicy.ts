import type { KindPolicy } from '@rafta/sync';
import type { Entity } from '@rafta/types';

/** Either date may be known only to the month or the year. */
const isAfter = (date: unknown, other: unknown): boolean =>
  typeof date === 'string' && typeof other === 'string' && date.slice(0, other.length) > other;

/** One device can start a read that another has already finished. Its start is then unknown. */
export const readPolicy: KindPolicy<Entity> = {
  fieldGroups: [
    ['finished', 'finishedOn', 'gaveUpOn'],
    ['typedPage', 'typedAt'],
  ],
  constrain: ({ startedOn, finishedOn }) =>
    isAfter(startedOn, finishedOn) ? { startedOn: null } : null,
};

export const sessionPolicy: KindPolicy<Entity> = {
  fieldGroups: [
    ['startedAt', 'endedAt', 'utcOffset', 'seconds', 'split'],
    ['fromPage', 'toPage'],
  ],
};
