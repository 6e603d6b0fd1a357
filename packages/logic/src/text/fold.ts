const PLAIN = /^[ -&(-_a-~]*$/;
const IGNORED = /[\u0300-\u036f]|['`´‘’ʻʼʾʿ]/g;

/** Text as it is matched: no case, accents or apostrophes, and one letter for I, İ, ı and i. */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text.normalize('NFD').replace(IGNORED, '').toLowerCase().replaceAll('ı', 'i');
}
