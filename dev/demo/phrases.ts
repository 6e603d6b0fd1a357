import type { AppLanguage } from '@rafta/types';
import type { Random } from './random';

const list = (text: string): string[] => text.trim().split(/\s+/);

const WORDS = {
  tr: {
    adjectives: list(`Sessiz Kayıp Uzak Kırmızı Son İlk Eski Yalnız Çıplak Ölü Işıklı İnce Şaşkın
      Üşüyen Karanlık Beyaz Yorgun Gizli Unutulmuş Mavi Issız Küçük Büyük Acı Tuhaf Puslu Yarım
      Sonsuz Kırık Ağır Derin Soğuk Yabancı Özgür Çılgın Dalgın Ilık Hüzünlü Sarı Görünmez`),
    nouns:
      list(`Ev Şehir Deniz Gece Bahçe Yol Ada Irmak Işık Gölge Ayna Saat Mektup Rüya Çocuk Kadın
      Dağ Orman Köprü Kapı Sokak Yağmur Rüzgâr Kuş Ağaç Çöl Liman Kule Ülke Zaman Hikâye Şarkı
      Yolcu Ateş Toprak Yıldız Kış Bahar Öykü Defter Pencere Vapur Kuyu Çarşı Konak Fener Masal`),
    owned: list(`Günlüğü Hikâyeleri Mektupları Geceleri Çocukları Tarihi Şarkısı Yolcuları Kuşları
      Bahçeleri Sokakları Efsanesi Anıları Üçlemesi Defterleri Masalları Düşleri Kapıları`),
    places:
      list(`İstanbul Ankara İzmir Üsküdar Çukurova Ege Anadolu Beyoğlu Iğdır Kars Mardin Boğaziçi
      Edirne Trabzon Ayvalık Kadıköy Bursa Toros Şile Ürgüp`),
    given:
      list(`Ayşe Mehmet Elif Ömer Zeynep İsmail Şule Çağla Işıl Kemal Nazlı Oğuz Sevgi Tarık Ülkü
      Yusuf Leyla Cemal Füsun Hakan Bilge Ferit Gülten Orhan Nihal Sait Pınar Rıza Defne Barış`),
    family:
      list(`Yılmaz Kaya Demir Şahin Çelik Öztürk Aydın Arslan Doğan Kılıç Çetin Koç Özdemir Işık
      İnan Ünal Güneş Erdem Tekin Aksoy Bulut Karaca Soysal Uyar Tunç Ergin Başar Ilgaz Sezer Toprak`),
    prose: list(`bir bu ve ama çünkü belki yine her hiç çok daha kadar gibi sonra önce insan hayat
      yazar bölüm cümle anlatıyor düşündüm hatırladım bekliyor değişiyor kalıyor başlıyor biliyor
      yalnızlık umut korku sevgi özlem sessizce yavaşça birden içinde üzerine yeniden aslında`),
    endings: list('ler lar de da den dan in ın i ı e a'),
    imprints: list('Yayınları Kitap Yayınevi'),
  },
  en: {
    adjectives:
      list(`Silent Lost Distant Red Last First Old Lonely Hidden Invisible Bright Broken Dark
      White Secret Forgotten Blue Little Great Bitter Strange Endless Quiet Wild Golden Hollow Narrow
      Burning Frozen Patient Restless Ordinary Painted Borrowed Drowned Infinite Crooked Gentle`),
    nouns:
      list(`House City Sea Night Garden Road Island River Light Shadow Mirror Clock Letter Dream
      Child Mountain Forest Bridge Door Street Rain Wind Bird Tree Desert Harbour Tower Country Song
      Traveller Fire Star Winter Orchard Window Ferry Map Kingdom Lantern Archive Machine Empire`),
    owned: list(`Diaries Stories Letters Nights Chronicles Papers Notebooks Tales Years Sketches`),
    places: list(
      `London Dublin Lisbon Cairo Brooklyn Alexandria Berlin Venice Yorkshire Bombay Oxford`,
    ),
    given: list(`Anna James Mary Thomas Iris Henry Alice George Ruth Peter Nora Ian Clara Hugh Edith
      Oliver Grace Samuel Joan Arthur Maeve Colin Doris Walter Zoë Philip Helen Martin Ursula Neil`),
    family:
      list(`Smith Walker Hughes O'Brien Clarke Bennett Ward Morris Irving Price Ellis Foster Gray
      Hardy Marsh Nolan Palmer Quinn Reed Shaw Turner Vaughan Webb Young Abbott Doyle Frost Lowell`),
    prose: list(`the a and but because perhaps again every never more than like after before people
      life author chapter sentence tells thought remembered waits changes stays begins knows of in
      loneliness hope fear love longing quietly slowly suddenly inside about really is was to that`),
    endings: list("s 's"),
    imprints: list('Press Books House'),
  },
};

export function madeUpTitle(random: Random, language: AppLanguage): string {
  const words = WORDS[language];
  const [adjective, place] = [random.pick(words.adjectives), random.pick(words.places)];
  const [noun, other] = [random.pick(words.nouns), random.pick(words.nouns)];
  const collection = `${place} ${random.pick(words.owned)}`;
  const title = random.pick(
    language === 'tr'
      ? [`${adjective} ${noun}`, `${noun} ve ${other}`, `${adjective} Bir ${noun}`, collection]
      : [`The ${adjective} ${noun}`, `${noun} and ${other}`, `The ${noun} of ${place}`, collection],
  );
  return random.chance(8) ? `${title} ${random.int(1, 12)}` : title;
}

export const madeUpName = (random: Random, language: AppLanguage): string =>
  `${random.pick(WORDS[language].given)} ${random.pick(WORDS[language].family)}`;

export const madeUpPublisher = (random: Random, language: AppLanguage): string =>
  `${random.pick(WORDS[language].nouns)} ${random.pick(WORDS[language].imprints)}`;

export function madeUpProse(random: Random, language: AppLanguage, length: number): string {
  const { prose, nouns, adjectives, endings } = WORDS[language];
  const word = (): string => {
    if (random.chance(55)) return random.pick(prose);
    return random.chance(30) ? random.pick(adjectives) : random.pick(nouns) + random.pick(endings);
  };
  const rest = Array.from({ length }, word).join(' ').toLocaleLowerCase(language);
  return `${random.pick(adjectives)} ${rest}.`;
}
