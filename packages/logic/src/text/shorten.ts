/** At most `max` characters: cut after a whole word where that keeps half of them, with an ellipsis. */
export function shorten(text: string, max: number): string {
  const characters = [...text];
  if (characters.length <= max) return text;
  const wordEnd = characters.lastIndexOf(' ', max - 1);
  const kept = characters.slice(0, wordEnd >= max / 2 ? wordEnd : max - 1).join('');
  return `${kept.replace(/[\s,:;.–-]+$/, '')}…`;
}
