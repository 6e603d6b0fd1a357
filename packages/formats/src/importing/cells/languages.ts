import { vocabulary } from './text';

const languageNamed = vocabulary({
  tr: 'tur, Turkish, Türkçe, ota, Osmanlıca',
  en: 'eng, English, İngilizce, İng',
  ar: 'ara, Arabic, Arapça',
  az: 'aze, Azerbaijani, Azerbaycanca, Azerice',
  bg: 'bul, Bulgarian, Bulgarca',
  bs: 'bos, Bosnian, Boşnakça',
  cs: 'ces, cze, Czech, Çekçe',
  da: 'dan, Danish, Danca',
  de: 'deu, ger, German, Almanca, Deutsch',
  el: 'ell, gre, Greek, Yunanca',
  es: 'spa, Spanish, İspanyolca, Español',
  fa: 'fas, per, Persian, Farsça',
  fi: 'fin, Finnish, Fince',
  fr: 'fra, fre, French, Fransızca, Français',
  he: 'heb, Hebrew, İbranice',
  hi: 'hin, Hindi, Hintçe',
  hu: 'hun, Hungarian, Macarca',
  hy: 'hye, arm, Armenian, Ermenice',
  it: 'ita, Italian, İtalyanca',
  ja: 'jpn, Japanese, Japonca',
  ka: 'kat, geo, Georgian, Gürcüce',
  ko: 'kor, Korean, Korece',
  ku: 'kur, Kurdish, Kürtçe',
  la: 'lat, Latin, Latince',
  nl: 'nld, dut, Dutch, Felemenkçe, Hollandaca',
  no: 'nor, Norwegian, Norveççe',
  pl: 'pol, Polish, Lehçe',
  pt: 'por, Portuguese, Portekizce',
  ro: 'ron, rum, Romanian, Rumence',
  ru: 'rus, Russian, Rusça',
  sq: 'sqi, alb, Albanian, Arnavutça',
  sv: 'swe, Swedish, İsveççe',
  uk: 'ukr, Ukrainian, Ukraynaca',
  zh: 'zho, chi, Chinese, Çince',
});

/** The two-letter code of the first language that a cell names, by code or by name. */
export function readLanguage(text: string): string | undefined {
  const [first = ''] = text.split(/[,;/(_-]/, 1);
  return /^[a-z]{2}$/i.test(first) ? first.toLowerCase() : languageNamed(first);
}
