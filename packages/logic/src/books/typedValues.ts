/** One line of text, without the doubled spaces and line breaks that pasting brings. */
export const typedLine = (text: string): string => text.normalize().replace(/\s+/g, ' ').trim();

/** A whole number, with or without thousands marks. Null when empty, and NaN for anything else. */
export function typedNumber(text: string): number | null {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return null;
  return /^-?(\d+|[1-9]\d{0,2}([., ]\d{3})+)$/.test(typed)
    ? Number(typed.replace(/[., ]/g, ''))
    : NaN;
}

/** Commas separate the names, unless there is a semicolon: "King, Jr.; Coretta Scott" is two. */
export function typedList(text: string): string[] {
  const names = text.split(text.includes(';') ? /[;\n]/ : /[,\n]/).map(typedLine);
  return [...new Set(names.filter(Boolean))];
}

/** A list as text that `typedList` reads back. */
export function listText(names: readonly string[]): string {
  if (!names.some((name) => name.includes(','))) return names.join(', ');
  return names.length === 1 ? `${names[0]};` : names.join('; ');
}
