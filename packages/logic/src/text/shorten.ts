/** At most `most` characters: cut after a whole word where that keeps half of them, with an ellipsis. */
export function shorten(text: string, most: number): string {
  const characters = [...text];
  if (characters.length <= most) return text;
  const wordEnd = characters.lastIndexOf(' ', most - 1);
  const kept = characters.slice(0, wordEnd >= most / 2 ? wordEnd : most - 1).join('');
  return `${kept.replace(/[\s,:;.–-]+$/, '')}…`;
}
