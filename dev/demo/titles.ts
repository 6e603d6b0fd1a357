import type { Topic } from '@rafta/logic/books';
import type { AppLanguage } from '@rafta/types';

/** A real work. The year is that of first publication, and the page count is approximate. */
export interface RealTitle {
  title: string;
  authors: string[];
  year: number;
  pageCount: number;
  language: AppLanguage;
  topics: Topic[];
}

// A line reads "author & author: title, year, pages; title, year, pages".
const GROUPS: [AppLanguage, Topic[], string][] = [
  [
    'tr',
    ['fiction', 'classics'],
    `Sabahattin Ali: Kürk Mantolu Madonna, 1943, 160; Kuyucaklı Yusuf, 1937, 220; İçimizdeki Şeytan, 1940, 256
    Ahmet Hamdi Tanpınar: Huzur, 1949, 416; Saatleri Ayarlama Enstitüsü, 1961, 396; Mahur Beste, 1975, 168
    Yaşar Kemal: İnce Memed 1, 1955, 436; İnce Memed 2, 1969, 460; İnce Memed 3, 1984, 628; İnce Memed 4, 1987, 640
    Reşat Nuri Güntekin: Çalıkuşu, 1922, 544; Yaprak Dökümü, 1930, 160; Acımak, 1928, 160
    Halid Ziya Uşaklıgil: Aşk-ı Memnu, 1900, 400; Mai ve Siyah, 1897, 336
    Halide Edib Adıvar: Sinekli Bakkal, 1936, 476; Ateşten Gömlek, 1922, 224
    Yakup Kadri Karaosmanoğlu: Yaban, 1932, 216; Kiralık Konak, 1922, 232
    Peyami Safa: Dokuzuncu Hariciye Koğuşu, 1930, 112; Fatih-Harbiye, 1931, 128
    Orhan Kemal: Bereketli Topraklar Üzerinde, 1954, 380; Murtaza, 1952, 360
    Kemal Tahir: Devlet Ana, 1967, 652; Esir Şehrin İnsanları, 1956, 464
    Mehmet Rauf: Eylül, 1901, 288`,
  ],
  [
    'tr',
    ['fiction'],
    `Oğuz Atay: Tutunamayanlar, 1972, 724; Tehlikeli Oyunlar, 1973, 480; Bir Bilim Adamının Romanı, 1975, 272
    Orhan Pamuk: Kara Kitap, 1990, 476; Benim Adım Kırmızı, 1998, 472; Kar, 2002, 460; Masumiyet Müzesi, 2008, 592; Sessiz Ev, 1983, 344; Beyaz Kale, 1985, 152
    İhsan Oktay Anar: Puslu Kıtalar Atlası, 1995, 238; Efrâsiyâb'ın Hikâyeleri, 1998, 244; Suskunlar, 2007, 268; Amat, 2005, 236
    Yusuf Atılgan: Aylak Adam, 1959, 192; Anayurt Oteli, 1973, 128
    Latife Tekin: Sevgili Arsız Ölüm, 1983, 240; Berci Kristin Çöp Masalları, 1984, 136
    Adalet Ağaoğlu: Ölmeye Yatmak, 1973, 400; Bir Düğün Gecesi, 1979, 376
    Sevgi Soysal: Tante Rosa, 1968, 104; Yenişehir'de Bir Öğle Vakti, 1973, 272
    Bilge Karasu: Gece, 1985, 232; Göçmüş Kediler Bahçesi, 1979, 232
    Tezer Özlü: Çocukluğun Soğuk Geceleri, 1980, 68
    Hasan Ali Toptaş: Gölgesizler, 1995, 240
    Barış Bıçakçı: Bizim Büyük Çaresizliğimiz, 2004, 168
    Zülfü Livaneli: Serenad, 2011, 484
    Elif Şafak: Mahrem, 2000, 288; Pinhan, 1997, 232
    Ayfer Tunç: Yeşil Peri Gecesi, 2010, 472`,
  ],
  [
    'tr',
    ['classics'],
    `Fyodor Dostoyevski: Suç ve Ceza, 1866, 688; Karamazov Kardeşler, 1880, 1024; Yeraltından Notlar, 1864, 140
    Lev Tolstoy: Anna Karenina, 1878, 1062; İvan İlyiç'in Ölümü, 1886, 84
    İvan Gonçarov: Oblomov, 1859, 622
    Nikolay Gogol: Ölü Canlar, 1842, 484
    İvan Turgenyev: Babalar ve Oğullar, 1862, 264
    Franz Kafka: Dönüşüm, 1915, 80; Dava, 1925, 224; Şato, 1926, 352
    Albert Camus: Yabancı, 1942, 112; Veba, 1947, 304
    Stefan Zweig: Satranç, 1942, 84; Amok Koşucusu, 1922, 64
    Gustave Flaubert: Madame Bovary, 1857, 396
    Stendhal: Kırmızı ve Siyah, 1830, 652
    Honoré de Balzac: Vadideki Zambak, 1836, 328; Goriot Baba, 1835, 304
    Gabriel García Márquez: Yüzyıllık Yalnızlık, 1967, 464; Kırmızı Pazartesi, 1981, 112
    José Saramago: Körlük, 1995, 336
    Italo Calvino: Görünmez Kentler, 1972, 204; Ağaca Tüneyen Baron, 1957, 272
    Umberto Eco: Gülün Adı, 1980, 736
    Hermann Hesse: Siddhartha, 1922, 152; Bozkırkurdu, 1927, 216
    Dino Buzzati: Tatar Çölü, 1940, 232
    Cengiz Aytmatov: Cemile, 1958, 80; Beyaz Gemi, 1970, 168; Gün Olur Asra Bedel, 1980, 416
    Amin Maalouf: Semerkant, 1988, 320`,
  ],
  [
    'en',
    ['fiction', 'classics'],
    `Jane Austen: Pride and Prejudice, 1813, 432; Emma, 1815, 474; Persuasion, 1817, 272
    George Eliot: Middlemarch, 1872, 880
    Charlotte Brontë: Jane Eyre, 1847, 532
    Emily Brontë: Wuthering Heights, 1847, 360
    Charles Dickens: Great Expectations, 1861, 544; Bleak House, 1853, 1036
    Herman Melville: Moby-Dick, 1851, 688
    Mary Shelley: Frankenstein, 1818, 280
    Virginia Woolf: Mrs Dalloway, 1925, 216; To the Lighthouse, 1927, 240; Orlando, 1928, 272
    James Joyce: Dubliners, 1914, 224; Ulysses, 1922, 936
    George Orwell: Nineteen Eighty-Four, 1949, 336; Animal Farm, 1945, 112
    F. Scott Fitzgerald: The Great Gatsby, 1925, 180
    John Steinbeck: East of Eden, 1952, 602; Of Mice and Men, 1937, 112
    Harper Lee: To Kill a Mockingbird, 1960, 324
    Fyodor Dostoevsky: The Idiot, 1869, 656
    Oscar Wilde: The Picture of Dorian Gray, 1891, 256
    Chinua Achebe: Things Fall Apart, 1958, 210`,
  ],
  [
    'en',
    ['fiction'],
    `Kazuo Ishiguro: The Remains of the Day, 1989, 258; Never Let Me Go, 2005, 288; Klara and the Sun, 2021, 308
    Toni Morrison: Beloved, 1987, 324
    Hilary Mantel: Wolf Hall, 2009, 654
    John Williams: Stoner, 1965, 288
    Zadie Smith: White Teeth, 2000, 542
    Arundhati Roy: The God of Small Things, 1997, 340
    Donna Tartt: The Secret History, 1992, 560
    Claire Keegan: Small Things Like These, 2021, 116
    Min Jin Lee: Pachinko, 2017, 496`,
  ],
  [
    'tr',
    ['history'],
    `İlber Ortaylı: İmparatorluğun En Uzun Yüzyılı, 1983, 336
    Halil İnalcık: Osmanlı İmparatorluğu Klasik Çağ, 1973, 288
    Niyazi Berkes: Türkiye'de Çağdaşlaşma, 1973, 600
    Şevket Süreyya Aydemir: Suyu Arayan Adam, 1959, 408
    Cemal Kafadar: Kim Var İmiş Biz Burada Yoğ İken, 2009, 192`,
  ],
  [
    'en',
    ['history'],
    `Mary Beard: SPQR, 2015, 608
    Peter Frankopan: The Silk Roads, 2015, 656
    Yuval Noah Harari: Sapiens, 2011, 464
    David Graeber & David Wengrow: The Dawn of Everything, 2021, 704
    Caroline Finkel: Osman's Dream, 2005, 660`,
  ],
  [
    'en',
    ['science'],
    `Carl Sagan: Cosmos, 1980, 396
    Stephen Hawking: A Brief History of Time, 1988, 212
    Richard Dawkins: The Selfish Gene, 1976, 360
    Rachel Carson: Silent Spring, 1962, 368
    Carlo Rovelli: The Order of Time, 2017, 224
    Merlin Sheldrake: Entangled Life, 2020, 358
    Bill Bryson: A Short History of Nearly Everything, 2003, 544`,
  ],
  [
    'tr',
    ['philosophy'],
    `Platon: Devlet, -375, 372
    Michel de Montaigne: Denemeler, 1580, 288
    Friedrich Nietzsche: Böyle Söyledi Zerdüşt, 1883, 352
    Jostein Gaarder: Sofie'nin Dünyası, 1991, 592
    Albert Camus: Sisifos Söyleni, 1942, 160`,
  ],
  [
    'en',
    ['art'],
    `E. H. Gombrich: The Story of Art, 1950, 688
    John Berger: Ways of Seeing, 1972, 176
    Susan Sontag: On Photography, 1977, 208`,
  ],
  [
    'tr',
    ['essays'],
    `Ahmet Hamdi Tanpınar: Beş Şehir, 1946, 224
    Cemil Meriç: Bu Ülke, 1974, 340
    Nurdan Gürbilek: Vitrinde Yaşamak, 1992, 128
    Salâh Birsel: Kahveler Kitabı, 1975, 304`,
  ],
  [
    'tr',
    ['psychology'],
    `Engin Geçtan: İnsan Olmak, 1983, 184
    Doğan Cüceloğlu: İçimizdeki Çocuk, 1992, 256
    Viktor E. Frankl: İnsanın Anlam Arayışı, 1946, 168`,
  ],
  [
    'en',
    ['scienceFiction'],
    `Ursula K. Le Guin: The Dispossessed, 1974, 388; The Left Hand of Darkness, 1969, 304
    Frank Herbert: Dune, 1965, 612
    Isaac Asimov: Foundation, 1951, 256
    Ray Bradbury: Fahrenheit 451, 1953, 192
    Aldous Huxley: Brave New World, 1932, 288
    Stanisław Lem: Solaris, 1961, 214
    Ted Chiang: Exhalation, 2019, 352
    William Gibson: Neuromancer, 1984, 272`,
  ],
  [
    'en',
    ['fantasy'],
    `J. R. R. Tolkien: The Hobbit, 1937, 310; The Fellowship of the Ring, 1954, 424; The Two Towers, 1954, 352; The Return of the King, 1955, 416
    Susanna Clarke: Piranesi, 2020, 272
    Terry Pratchett: Mort, 1987, 272; Small Gods, 1992, 384`,
  ],
  [
    'tr',
    ['mystery'],
    `Ahmet Ümit: İstanbul Hatırası, 2010, 592; Beyoğlu Rapsodisi, 2003, 408; Sis ve Gece, 1996, 272
    Agatha Christie: Doğu Ekspresinde Cinayet, 1934, 256; Roger Ackroyd Cinayeti, 1926, 288
    Alper Canıgüz: Oğullar ve Rencide Ruhlar, 2004, 204`,
  ],
  [
    'tr',
    ['shortStories'],
    `Sait Faik Abasıyanık: Semaver, 1936, 136; Son Kuşlar, 1952, 144; Alemdağ'da Var Bir Yılan, 1954, 136
    Oğuz Atay: Korkuyu Beklerken, 1975, 200
    Füruzan: Parasız Yatılı, 1971, 176
    Sabahattin Ali: Sırça Köşk, 1947, 144
    Tomris Uyar: İpek ve Bakır, 1971, 88
    Refik Halid Karay: Memleket Hikâyeleri, 1919, 208`,
  ],
  [
    'tr',
    ['poetry'],
    `Nâzım Hikmet: Memleketimden İnsan Manzaraları, 1966, 544
    Cemal Süreya: Sevda Sözleri, 1984, 332; Üvercinka, 1958, 64
    Turgut Uyar: Dünyanın En Güzel Arabistanı, 1959, 104
    Edip Cansever: Yerçekimli Karanfil, 1957, 72
    Ahmed Arif: Hasretinden Prangalar Eskittim, 1968, 184
    Didem Madak: Ah'lar Ağacı, 2002, 76
    Attilâ İlhan: Ben Sana Mecburum, 1960, 160`,
  ],
  [
    'tr',
    ['children'],
    `Antoine de Saint-Exupéry: Küçük Prens, 1943, 112
    José Mauro de Vasconcelos: Şeker Portakalı, 1968, 184
    Michael Ende: Momo, 1973, 304
    Ferenc Molnár: Pal Sokağı Çocukları, 1906, 236
    Samed Behrengi: Küçük Kara Balık, 1968, 60
    Aziz Nesin: Şimdiki Çocuklar Harika, 1967, 224`,
  ],
];

export const REAL_TITLES: readonly RealTitle[] = GROUPS.flatMap(([language, topics, lines]) =>
  lines.split('\n').flatMap((line) => {
    const [names = '', works = ''] = line.trim().split(': ');
    const authors = names.split(' & ');
    return works.split('; ').map((work) => {
      const [title = '', year, pages] = work.split(', ');
      return { title, authors, year: Number(year), pageCount: Number(pages), language, topics };
    });
  }),
);
