/** "[2]" or "[1, 3]". Four digits are a year or a title. */
const MARKS = /( *)\[(\d{1,3}(?: *[,;] *\d{1,3})*)\]/g;

/** Writes each citation as "[n]", and drops those of passages that were never sent. */
export function checkCitations(
  text: string,
  sent: number,
): { answer: string; citations: number[] } {
  const cited = new Set<number>();
  const answer = text.replace(MARKS, (_mark, gap: string, list: string) => {
    const kept = list
      .split(/[,;]/)
      .map(Number)
      .filter((number) => number >= 1 && number <= sent);
    for (const number of kept) cited.add(number);
    return kept.length > 0 ? gap + kept.map((number) => `[${number}]`).join('') : '';
  });
  // Dropping a mark may join what stood around it into a new one.
  if (answer !== text) return checkCitations(answer, sent);
  return { answer: answer.trim(), citations: [...cited].sort((a, b) => a - b) };
}

/** A checked answer as runs of text, with each citation's number between them. */
export const splitAtCitations = (answer: string): (string | number)[] =>
  answer.split(/\[(\d{1,3})\]/).map((piece, at) => (at % 2 ? Number(piece) : piece));
