/** A word of a query. Any one of its spellings may begin a word of the document. */
export type Term = readonly string[];

interface Word {
  text: string;
  /** Each occurrence packs a document's number above the weight that the word has there. */
  occurrences: number[];
}

export interface Matches {
  documents: number[];
  /** By document number. */
  scores: Uint16Array;
}

const WEIGHT_BITS = 5;
const WEIGHT_MASK = (1 << WEIGHT_BITS) - 1;
const WHOLE_WORD = 3;
const WORD_START = 2;

/** Finds numbered documents by the prefixes of their words. */
export class WordIndex {
  private readonly words = new Map<string, Word>();
  /** Words under their first letter, and under their first two. */
  private readonly byPrefix = new Map<string, Word[]>();
  private documentCount = 0;

  /** `weight` runs from 1 to 31. */
  add(document: number, texts: readonly string[], weight: number): void {
    this.documentCount = Math.max(this.documentCount, document + 1);
    const occurrence = (document << WEIGHT_BITS) | weight;
    for (const text of texts) {
      const occurrences = this.words.get(text)?.occurrences;
      if (!occurrences) this.addWord({ text, occurrences: [occurrence] });
      else if (occurrences[occurrences.length - 1] !== occurrence) occurrences.push(occurrence);
    }
  }

  /** The documents that match every term. Each term scores by its best word in the document. */
  match(terms: readonly Term[]): Matches {
    const scores = new Uint16Array(this.documentCount);
    const termsMatched = new Uint8Array(this.documentCount);
    const best = new Uint8Array(this.documentCount);
    let documents: number[] = [];
    for (const [position, term] of terms.entries()) {
      documents = [];
      for (const { text, occurrences } of term.flatMap((start) => this.startingWith(start))) {
        const matchFactor = term.includes(text) ? WHOLE_WORD : WORD_START;
        // An iterator costs several times as much as an index where there is no JIT.
        for (let at = 0; at < occurrences.length; at++) {
          const occurrence = occurrences[at] ?? 0;
          const document = occurrence >> WEIGHT_BITS;
          const met = termsMatched[document] ?? 0;
          if (met < position) continue;
          const score = (occurrence & WEIGHT_MASK) * matchFactor;
          const gain = met === position ? score : score - (best[document] ?? 0);
          if (gain <= 0) continue;
          if (met === position) documents.push(document);
          termsMatched[document] = position + 1;
          best[document] = score;
          scores[document] = (scores[document] ?? 0) + gain;
        }
      }
      if (documents.length === 0) break;
    }
    return { documents, scores };
  }

  private startingWith(start: string): Word[] {
    const words = this.byPrefix.get(start.slice(0, 2)) ?? [];
    return start.length <= 2 ? words : words.filter(({ text }) => text.startsWith(start));
  }

  private addWord(word: Word): void {
    this.words.set(word.text, word);
    for (let length = 1; length <= Math.min(2, word.text.length); length++) {
      const start = word.text.slice(0, length);
      const words = this.byPrefix.get(start);
      if (words) words.push(word);
      else this.byPrefix.set(start, [word]);
    }
  }
}
