import { chunk } from 'es-toolkit';
import { searchForm } from '../search';
import { mergeLookalikes, nextTrigram, TRIGRAMS } from './phrases';
import type { SpineCandidate } from './works';

const PER_STEP = 100;
const MIN_SHARED = 2;
const KEPT = 6;
/** More are kept while they are nearly as good as the best, as the volumes of a set are. */
const KEPT_IF_CLOSE = 40;
const CLOSE = 0.85;

interface Hit {
  index: number;
  score: number;
}

/** Keeps the best candidates for one text. */
class Ranking {
  private readonly hits: Hit[] = [];
  /** What a candidate must beat to be kept. */
  bar = 0;

  add(hit: Hit): void {
    const { hits } = this;
    let place = hits.length;
    while (place > 0 && hits[place - 1]!.score < hit.score) place--;
    hits.splice(place, 0, hit);
    if (hits.length < KEPT) return;
    const close = CLOSE * hits[0]!.score;
    while (hits.length > KEPT_IF_CLOSE || (hits.length > KEPT && hits.at(-1)!.score < close)) {
      hits.pop();
    }
    const last = hits.at(-1)!.score;
    this.bar = hits.length === KEPT_IF_CLOSE ? last : Math.min(last, close);
  }

  indexes(): number[] {
    return this.hits.map(({ index }) => index);
  }
}

/**
 * For each set of trigrams, the indexes of the few candidates that share most with it. The photo is
 * indexed and the library is read through once, so nothing has to be kept up to date.
 */
export function* shortlists(
  texts: readonly ReadonlySet<number>[],
  candidates: readonly SpineCandidate[],
): Generator<void, number[][]> {
  const slots = new Uint16Array(TRIGRAMS);
  const textsBySlot: number[][] = [[]];
  for (const [text, trigrams] of texts.entries()) {
    for (const trigram of trigrams) {
      slots[trigram] ||= textsBySlot.push([]) - 1;
      textsBySlot[slots[trigram]]!.push(text);
    }
  }
  const rankings = texts.map(() => new Ranking());
  const shared = new Uint16Array(texts.length);

  function rank(letters: string, index: number): void {
    const met: number[] = [];
    shared.fill(0);
    for (let at = 0, trigram = 0; at < letters.length; at++) {
      trigram = nextTrigram(trigram, letters.charCodeAt(at));
      const slot = slots[trigram]!;
      if (slot === 0) continue;
      const holders = textsBySlot[slot]!;
      for (let holder = 0; holder < holders.length; holder++) {
        const text = holders[holder]!;
        if (++shared[text]! === MIN_SHARED) met.push(text);
      }
    }
    for (let at = 0; at < met.length; at++) {
      const count = shared[met[at]!]!;
      const ranking = rankings[met[at]!]!;
      const score = count * (0.5 + count / letters.length);
      if (score > ranking.bar) ranking.add({ index, score });
    }
  }

  for (const [step, some] of chunk(candidates, PER_STEP).entries()) {
    const written = some.map(({ title, authors }) => title + authors.slice(0, 2).join(''));
    mergeLookalikes(searchForm(written.join('\0')))
      .replaceAll(' ', '')
      .split('\0')
      .forEach((letters, at) => rank(letters, step * PER_STEP + at));
    yield;
  }
  return rankings.map((ranking) => ranking.indexes());
}
