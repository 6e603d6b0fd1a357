import { fold, foldedWords } from '../text';

const INITIALS = /(^| )(\p{L}(?: \p{L})+)(?= |$)/gu;

/** One key for every way of writing a name: "Tolkien, J. R. R.", "JRR TOLKİEN". */
export const nameKey = (name: string): string =>
  foldedWords(name)
    .join(' ')
    .replace(INITIALS, (_, space: string, letters: string) => space + letters.replaceAll(' ', ''))
    .split(' ')
    .sort()
    .join(' ') || name;

// These are part of no harmless word, so they count wherever they stand.
const OFFENSIVE_ANYWHERE =
  /fuck|nigger|faggot|asshole|bitch|whore(?!a)|cocksuck|dickhead|bullshit|shithead|porno|pedophil|orospu|^(ha)?siktir|sikeyim|sikerim|amcik|aminako|yarrak|dalyarak|pezevenk|gotveren|kaltak|pedofil|serefsiz/;

// These also stand inside harmless words (Scunthorpe, klasik, Nazife), so they count only alone.
const OFFENSIVE_WORD =
  /^(cunts?|shit|sluts?|nigga|rapist|retard|wanker|porn|nazi|hitler|amk|ibne|kahpe|gavat|yavsak|surtuk|yarak)$/;

// Without their accents these are harmless: sıkıcı, got, pic.
const OFFENSIVE_AS_SPELLED = /(^|\P{L})(sik|sikik|sikiş|sikici|göt|piç|puşt)($|\P{L})/u;

const STAFF_ANYWHERE =
  /^admin|moderator|moderasyon|administrator|yonetici|^rafta(app|team|ekib|ekip|staff|support|destek|official|resmi|help|yardim)/;
const STAFF_WORD = /^(rafta|admin|mod|staff|support|official|destek|yetkili|yonetim)$/;

const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };

/** The words that a name may be read as: split at capitals and digits, undisguised, spelled out. */
function variantsOf(name: string): string[] {
  const spaced = fold(name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  const undisguised = fold(name).replace(/\d/g, (digit) => LOOKALIKES[digit] ?? digit);
  return [spaced.replace(/\d/g, ' '), undisguised]
    .map((text) => foldedWords(text).join(' '))
    .flatMap((text) => text.replace(/\b(\w) (?=\w\b)/g, '$1').split(' '))
    .flatMap((word) => [word, word.replace(/(.)\1+/g, '$1')]);
}

const matchesAny = (name: string, ...patterns: RegExp[]): boolean =>
  variantsOf(name).some((word) => patterns.some((pattern) => pattern.test(word)));

/** A first filter in Turkish and English. What it misses is for reports and moderators. */
export const isOffensive = (name: string): boolean =>
  matchesAny(name, OFFENSIVE_ANYWHERE, OFFENSIVE_WORD) ||
  OFFENSIVE_AS_SPELLED.test(name.toLocaleLowerCase('tr'));

export const posesAsStaff = (name: string): boolean => matchesAny(name, STAFF_ANYWHERE, STAFF_WORD);
