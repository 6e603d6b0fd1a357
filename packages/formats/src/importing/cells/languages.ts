import { vocabulary } from './text';

const languageNamed = vocabulary({
  tr: 'tur, Turkish, Türkçe, ota, Osmanlıca',
  en: 'eng, English, İngilizce, İng, Inglés, Inglese, Anglais, Englisch',
  ar: 'ara, Arabic, Arapça, العربية',
  az: 'aze, Azerbaijani, Azerbaycanca, Azerice',
  bg: 'bul, Bulgarian, Bulgarca, Български',
  bs: 'bos, Bosnian, Boşnakça, Bosanski',
  cs: 'ces, cze, Czech, Çekçe, Čeština',
  da: 'dan, Danish, Danca, Dansk',
  de: 'deu, ger, German, Almanca, Deutsch',
  el: 'ell, gre, Greek, Yunanca, Ελληνικά',
  es: 'spa, Spanish, İspanyolca, Español',
  fa: 'fas, per, Persian, Farsça, فارسی',
  fi: 'fin, Finnish, Fince, Suomi',
  fr: 'fra, fre, French, Fransızca, Français',
  he: 'heb, Hebrew, İbranice',
  hi: 'hin, Hindi, Hintçe',
  hu: 'hun, Hungarian, Macarca, Magyar',
  hy: 'hye, arm, Armenian, Ermenice',
  it: 'ita, Italian, İtalyanca, Italiano',
  ja: 'jpn, Japanese, Japonca, 日本語',
  ka: 'kat, geo, Georgian, Gürcüce',
  ko: 'kor, Korean, Korece, 한국어',
  ku: 'kur, Kurdish, Kürtçe, Kurdî',
  la: 'lat, Latin, Latince',
  nl: 'nld, dut, Dutch, Felemenkçe, Hollandaca, Nederlands',
  no: 'nor, Norwegian, Norveççe, Norsk',
  pl: 'pol, Polish, Lehçe, Polski',
  pt: 'por, Portuguese, Portekizce, Português',
  ro: 'ron, rum, Romanian, Rumence, Română',
  ru: 'rus, Russian, Rusça, Русский',
  sq: 'sqi, alb, Albanian, Arnavutça, Shqip',
  sv: 'swe, Swedish, İsveççe, Svenska',
  uk: 'ukr, Ukrainian, Ukraynaca, Українська',
  zh: 'zho, chi, Chinese, Çince, 中文',
});

/** The two-letter code of the first language that a cell names, by code or by name. */
export function readLanguage(text: string): string | undefined {
  const [first = ''] = text.split(/[,;/(_-]/, 1);
  return /^[a-z]{2}$/i.test(first) ? first.toLowerCase() : languageNamed(first);
}
