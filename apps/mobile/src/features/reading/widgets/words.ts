import { currentLanguage } from '@/i18n';

export const TITLE_LENGTH = 80;

export const capitals = (text: string): string => text.toLocaleUpperCase(currentLanguage());

/** As one paragraph of at most so many letters, cut between words where there are several. */
export function shortened(text: string, most: number): string {
  const whole = text.replace(/\s+/g, ' ').trim();
  if (whole.length <= most) return whole;
  // Swift refuses JSON that holds half of an emoji.
  return `${whole.slice(0, most).replace(/ \S*$|[\ud800-\udbff]$/, '')}…`;
}
