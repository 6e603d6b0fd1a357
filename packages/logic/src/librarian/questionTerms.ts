import { uniqBy } from 'es-toolkit';
import { foldedWords } from '../text';

const MOST_TERMS = 12;
const STEM_LETTERS = 5;

/** Words that any question about one's notes may hold, whatever it is about. */
const ASKING_WORDS = new Set(
  foldedWords(`
    a about all an and any anything are as at be book books by can did do does for from had has have
    how i in is it me my note noted notes of on or quote quotes said say says tell that the their
    there these think this thought to was were what when where which who why with write written wrote
    acaba alıntı alıntılar alıntılarım alıntılarımda bana ben benim bir bu da dair de demişim diyor
    düşünmüşüm en gibi hakkında hangi için ile ilgili ki kim kitap kitapta mı mi mu ne neden nedir
    neler nasıl nerede not notlar notlarım notlarımda o söylüyor şu üzerine var ve veya ya yazdım
    yazmışım yazmıştım`),
);

/** Common Turkish and English endings, as they are after folding. Three letters always stay. */
const ENDING = /^(.{3,}?)(?:(?:l[ae]r)?(?:n?[iu]n|[dt][ae]n?|y?l[ae]|y?[aeiu])?|ing|ed|e?s)$/;

/** "kitap" becomes "kitabı", and "yürek" "yüreği". */
const SOFTENING = /^(.{4})[bcdgkpt]$/;

const stemOf = (word: string): string =>
  word.replace(ENDING, '$1').slice(0, STEM_LETTERS).replace(SOFTENING, '$1');

/** What a question is about: its telling words, each with the start that its other forms share. */
export function questionTerms(question: string): { word: string; stem: string }[] {
  // What follows an apostrophe is an ending: "Selim'in", "Dune's".
  const terms = foldedWords(question.replace(/(\p{L}{2})['’]\p{L}+/gu, '$1'))
    .filter((word) => word.length > 1 && !ASKING_WORDS.has(word))
    .map((word) => ({ word, stem: stemOf(word) }));
  return uniqBy(terms, ({ stem }) => stem).slice(0, MOST_TERMS);
}
