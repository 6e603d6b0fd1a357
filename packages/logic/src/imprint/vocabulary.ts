// The words of Turkish and English imprint pages. Every pattern is for folded text.

const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;

const FROM_LANGUAGE = String.raw`(?:(?:[a-z]+ )?[a-z']+[dt][ae]n |turkce'?ye |dilimize )?`;

/** What a line's opening words say that the rest of it, or else the next line, is. */
export const LABELS = {
  originalTitle: anyOf(
    '(?:kitabin |eserin |yapitin )?(?:ozgun|ori?jinal) (?:adi?|ismi|isim|basligi|baslik)',
    'original (?:[a-z]+ )?title',
    'title of the (?:[a-z]+ )?original(?: [a-z]+)?(?: edition)?(?= ?:)',
    'translation of(?= ?:)',
  ),
  title: anyOf('(?:kitabin|kitap|eserin|eser) (?:adi|ismi)', '(?:title|kitap|eser)(?= ?:)'),
  authors: anyOf(
    'yazarin adi|yazan(?:lar)?|written by|by',
    '(?:yazar(?:i|lar|lari)?|authors?)(?= ?:|$)',
  ),
  translators: anyOf(
    `${FROM_LANGUAGE}(?:ceviren(?:ler)?|cevirmen(?:ler)?|ceviri(?! (?:edit|hak|kontrol|dizi))|cev(?=[.:]))`,
    'turkcesi|turkcelestiren|tercume(?: eden)?|mutercim',
    String.raw`(?:edited and |newly )?translated\b.{0,70}?\bby`,
    'translated from(?: the)? [a-z]+$',
    '(?:a new |english )?translation by|translators?(?= ?:)',
  ),
  publisher: anyOf('yayi[mn]layan', '(?:yayinevi|yayinci|publisher)(?= ?:|$)'),
  series: '(?:dizi(?:nin)?|seri|series)(?: adi)?(?= ?:|$)',
  printer: anyOf(
    '(?:ic |kapak )?(?:baski|basim)(?: ?(?:ve|-|/|&|,) ?cilt| yeri|(?= ?:? ?$)|(?= ?:(?!.*(?:baski|basim|(?:19|20)[0-9]{2}))))',
    'printing and binding|basildigi yer|matbaa(?= ?:|$)|cilt(?= ?:? ?$)',
    String.raw`(?:printed|bound|typeset|manufactured)\b.*?\b(?:by|at)`,
  ),
  otherCredit: anyOf(
    '(?:[a-z]+ ){0,2}(?:editor(?:u|ler|leri|s)?|yonetmeni?|koordinatoru|danismani|sorumlusu)',
    '(?:[a-z]+ ){0,3}(?:tasarimi?|uygulama(?:si)?|hazirlayan(?:lar)?|hazirlik)',
    'kapak(?: resmi| fotografi| gorseli| duzeni)?|sayfa duzeni|son okuma|duzelti|duzeltmen?',
    'dizgi|mizanpaj|redaksiyon|tashih|resimleyen|derleyen|grafik(?= ?:|$)',
    String.raw`(?:with |edited|illustrat|introduc|foreword|preface|cover|jacket|(?:book |interior )?design).{0,50}?\bby`,
    '(?:[a-z]+ ){0,2}(?:designer|illustrator|proofreader|indexer|copyeditor)',
  ),
};
export type Label = keyof typeof LABELS;

export const PRINTER =
  /matbaa|basimevi|\bofset|mucellit|ciltevi|\b(printed|typeset|printers?)\b|^set in/;
export const ADDRESS =
  /\b(cad|sok|mah|sk|cd|apt)\b\.?|caddesi|mahallesi|\bno ?[:.] ?\d|\b(tel|telefon|faks|fax)\b|www\.|https?:|\w@\w|\.com\b|sertifika|\d.* (street|road|avenue|lane|square|strand|broadway)\b/;
export const LEGAL =
  /haklari|hakki sakli|izni|izin|cogalt|alinti|\brights?\b|permission|reproduc|transmit|catalog|library of congress|british library|trademark|\bact,? \d{4}/;
export const CATALOGUING = /catalogu?ing[- ]in[- ]publication/;
export const COPYRIGHT = /©|\(c\)|copyright/;
export const ORIGINAL_EDITION =
  /originally|original(?: [a-z-]+){0,2} edition|ozgun|ori?jinal|published (?:in [a-z0-9 ]+ )?(?:as|under the title)\b/;

export const TURKISH_HOUSE =
  'yayinlari|yayinevi|yayincilik|yayin grubu|yayini|kitabevi|nesriyat|kitapcilik';
export const ENGLISH_HOUSE =
  'press|books|publishing(?: group| company| house)?|publishers|publications|associates|verlag|(?:&|and) (?:sons|company|co\\b)';
/** These name a publisher only at the end of a short line. */
export const HOUSE_ENDING = 'kitap|kitaplari|yayin|classics|media|editions';
export const COMPANY =
  /\b(inc|ltd|limited|llc|gmbh|sti|corporation|ajans|agency|estate|trust|vakfi|university|universitesi)\b|\ba\. ?s\b/;
export const SERIES_WORD =
  'dizisi|serisi|kitapligi|klasikleri?|butun (?:eserleri|yapitlari)|series';

export const MONTH =
  'ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik|january|february|march|april|may|june|july|august|september|october|november|december';
export const CITY =
  'istanbul|ankara|izmir|bursa|konya|eskisehir|london|new york|oxford|cambridge|boston|chicago|toronto|sydney|paris|berlin|edinburgh|san francisco|philadelphia';

const TURKISH_ORDINAL =
  '(?:(?:on|yirmi|otuz|kirk|elli) ?)?(?:birinci|ikinci|ucuncu|dorduncu|besinci|altinci|yedinci|sekizinci|dokuzuncu)|onuncu|yirminci|otuzuncu|ilk';
const ENGLISH_ORDINAL =
  'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth|[a-z]+teenth|twentieth|\\d+(?:st|nd|rd|th)';
/** "12. Baskı", "Üçüncü basım", "Second revised edition". */
export const NUMBERED_PRINTING = new RegExp(
  `\\b${anyOf(
    `(?:\\d{1,3} ?[.,]? ?|[ivxl]+\\. ?|(?:${TURKISH_ORDINAL}) )(?:baski|basim|basilis|basi)`,
    `(?:${ENGLISH_ORDINAL})(?: [a-z]+){0,3}? (?:edition|printing|impression|ed)`,
  )}\\b`,
  'g',
);
export const PRINTING =
  /\b(baski|basim)\b|yayi[mn] (tarihi|yili)|published|reprint|reissue|edition|printing|impression/;

/** Words that a title may hold, and a person's name does not. */
export const TITLE_WORD =
  /(^| )(the|an|of|in|on|to|for|with|from|at|is|my|how|why|what|bir|ile|icin|uzerine|bu|ne|nasil|gibi)( |$)|^a |[!?:\d]|'s\b|l[ae]ri?$/;

/** Common given names, which tell an author's line from a title's when nothing else does. */
export const GIVEN_NAMES = new Set(
  `abdullah adalet ahmet ali asli attila ayse aziz baris behcet bilge burak cahit cemal cemil cengiz
  elif emine emre erdal fakir fatma ferit fuat hakan haldun halide halil halit hasan huseyin ibrahim
  ihsan ilber ilhan iskender ismail kemal latife leyla mehmet melih metin murat murathan mustafa nazim
  necati necip nedim nihat oguz oktay omer orhan osman ozdemir peyami refik resat rifat sabahattin sait
  selim sevgi sezai tarik tezer tomris turgut yahya yakup yasar yusuf zeynep ziya zulfu
  agatha alan albert aldous alice andrew anne anthony anton arthur charles charlotte christopher daniel
  david edward elizabeth emily ernest frank franz friedrich fyodor gabriel george henry herman hermann
  ian isaac italo jack james jane jean john jonathan jorge jose joseph jules karl leo lev margaret mark
  martin mary michael oscar paul peter philip richard robert samuel sarah stefan stephen steve susan
  thomas umberto ursula victor virginia william`.split(/\s+/),
);
