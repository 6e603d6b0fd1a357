import * as z from 'zod';

// The data exchanged with Swift and Kotlin. A test checks that their keys match these.

/** Raise it when a key goes or changes its meaning. Widgets ignore a version they do not know. */
export const SNAPSHOT_VERSION = 1;

const color = z.string().regex(/^#[0-9a-f]{6}$/);
const link = z.string().startsWith('rafta://');

/** One widget's content, translated. An empty text or a null percent is not drawn. */
const card = z.strictObject({
  caption: z.string(),
  headline: z.string(),
  detail: z.string(),
  note: z.string(),
  figure: z.string(),
  percent: z.int().min(0).max(100).nullable(),
  link,
});

export const widgetSnapshot = z.strictObject({
  version: z.literal(SNAPSHOT_VERSION),
  accent: z.strictObject({ dark: color, light: color }),
  book: card,
  cover: z.strictObject({ top: color, bottom: color, ornament: color }).nullable(),
  days: z.array(z.strictObject({ date: z.iso.date(), goal: card, quote: card })),
  goalOnLockScreen: z.boolean(),
});

/** Instants and lengths are in milliseconds. */
export const activityState = z.strictObject({
  title: z.string(),
  runningCaption: z.string(),
  pausedCaption: z.string(),
  pauseLabel: z.string(),
  resumeLabel: z.string(),
  stopLabel: z.string(),
  link,
  stopLink: link,
  accent: color,
  /** When the timer would have started, had it never been paused. */
  countsFrom: z.number(),
  pausedAfter: z.number().min(0).nullable(),
  goal: z.strictObject({
    label: z.string(),
    // SwiftUI crashes on a range that ends before it starts.
    length: z.number().positive(),
    /** Added to the timer, this gives today's reading. Negative if the timer ran past midnight. */
    readBefore: z.number(),
    until: z.number(),
  }),
});

/** A press of the lock screen's button, made while JavaScript may have been asleep. */
export const timerPress = z.strictObject({
  id: z.string(),
  action: z.enum(['pause', 'resume']),
  receivedAt: z.number(),
});

export type WidgetCard = z.infer<typeof card>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshot>;
export type ActivityState = z.infer<typeof activityState>;
export type TimerPress = z.infer<typeof timerPress>;
