import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SCHEME_NAMES } from '@rafta/tokens';
import { DEMO_EMAIL, seedDemo } from '../launch/seedDemo';
import { expect, test } from './support/fixtures';
import { press, seen, tap } from './support/onScreen';
import { giveFile, samplePdf } from './support/samplePdf';
import { demoLinks, pagePaths, screenPaths } from './support/screens';

const BOOK = 'Saatleri Ayarlama Enstitüsü';
const MODERATOR = 'moderator@example.com';

/** Words that a screen shows once it has loaded, then buttons whose sheets are scanned too. */
const SCREENS: Record<string, [words: string | RegExp, ...sheets: RegExp[]]> = {
  '': ['Yatak odası', /^(New room|Yeni oda)/],
  reading: [/A WEEK ON AVERAGE|HAFTALIK ORTALAMA/],
  librarian: [/uses left|hakkın kaldı/],
  community: ['Sabahattin Ali'],
  me: ['kitapkurdu'],
  settings: ['Türkçe'],
  rules: [/Be kind|Nazik ol/],
  licenses: ['@babel/runtime', /^@babel\/runtime/],
  'account/delete': [/Your whole library|Bütün kütüphanen/],
  pro: ['₺'],
  deleted: [/Nothing deleted|silmedin/],
  sync: [/Up to date|Güncel/],
  storage: [/250\sMB/],
  import: ['Goodreads'],
  export: ['ZIP'],
  books: ['Küçük Kara Balık'],
  search: [/Where is that book|O kitap neredeydi/],
  add: [/Find your edition|Elindeki baskıyı bul/],
  'books/:bookId': ['Pencere yanı', /^(Move to|Rafa taşı)/, /^(Lend|Ödünç ver)/],
  'books/:bookId/edit': ['ISBN'],
  'photos/:photoId': [/no longer here|artık burada değil/],
  'books/:bookId/review': [BOOK],
  'books/:bookId/write/:entity(quote|note)': [BOOK],
  'books/:bookId/capture': [BOOK],
  'books/:bookId/pdf': [/Choose a PDF|PDF seç/],
  quotes: ['Middlemarch'],
  'passages/:entity(quote|note)/:id': [/Share as|Görsel olarak/],
  'rooms/:roomId': ['Ceviz kitaplık'],
  'rooms/:roomId/view': [/Armchair|Koltuk/],
  'rooms/:roomId/walk': [/Walk with the stick|Yön koluyla/],
  'bookcases/:bookcaseId': ['Huzur'],
  'shelves/:shelfId': ['Huzur'],
  'shelves/:shelfId/check': [/What stands here now|Şu an burada ne var/],
  'shelves/:shelfId/check/:spineKey': [/That photo is gone|Bu fotoğraf artık yok/],
  unplaced: ['Momo'],
  gone: [/No longer here|Elden çıkanlar/],
  duplicates: [/Duplicates|Çift kayıtlar/],
  'household/combine': [/Nothing to combine|Birleştirilecek bir şey yok/],
  overview: [/^(PUBLISHERS|YAYINEVLERİ)$/],
  names: ['Hainish Cycle'],
  'names/page': ['The Dispossessed'],
  'names/suggestions': [/Suggestions|Öneriler/],
  'do-i-own-it': [/Do I own it|Bende var mı/],
  'sort/:furniture/:furnitureId': [/have to move|yer değiştirecek/],
  reshelve: [/No sorting under way|Süren bir sıralama yok/],
  'pack/:furniture/:furnitureId': [/remembers where|nerede durduğunu/],
  'unpack/:furniture/:furnitureId': [/Nothing to unpack|Çıkarılacak kitap yok/],
  'print-labels/:furniture/:furnitureId': [/14 labels a sheet|14 etiket/],
  'labels/:labelId': [/isn’t from your library|senin kütüphanenden değil/],
  'scan-label': [/Scan from a photo|Fotoğraftan tara/],
  wishes: ['Frankenstein'],
  'wishes/:wishId': ['TRY'],
  timer: [/No timer is running|Çalışan sayaç yok/, /^(Choose a book|Kitap seç)/],
  history: [/\d+ (min|dk)/],
  year: [/books? finished|kitap bitirdim/],
  'librarian/recommend': [/\d (STARS|YILDIZ)/],
  'librarian/summary': [BOOK],
  'librarian/ask': [/Add a note or|Not ya da alıntı ekle/],
  'librarian/shelf': [/Photograph one shelf|Bir rafın fotoğrafını/],
  readers: ['dipnot'],
  'readers/:readerId': [/Totals are rounded|Sayılar yuvarlanır/, /^(Report|Bildir)$/],
  inbox: ['Momo'],
  connections: [/No followers yet|Henüz takipçin yok/],
  circles: ['Perşembe kitap kulübü'],
  'circles/:circleId': ['Acımak'],
  'circles/:circleId/sharing': ['Pencere yanı'],
  'friends-books': ['sahafkedisi'],
  household: [/One home, one library|Bir ev, bir kütüphane/, /^(Join with a code|Kodla katıl)/],
  'household/scan': [/Scan from a photo|Fotoğraftan tara/],
  loans: ['sahafkedisi'],
};
/** These fetch their charts' code after their words have appeared. */
const CHARTED = ['reading', 'community', 'overview'];
const WAY_IN = ['welcome', 'sign-in', 'sign-in/code', 'sign-in/nickname'];
const OPEN_PAGES = ['privacy', 'terms', 'child-safety', 'delete-account', 'admin/sign-in'];
const STAFF_PAGES = ['admin', 'admin/readers', 'admin/content', 'admin/audit', 'admin/status'];

/** A finding fails the test at its end, so that one run lists them all. */
async function scan(page: Page, name: string) {
  // Legacy mode runs every rule, and only saves opening a second page to join the results of frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const findings = (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(findings, name).toEqual([]);
}

async function expectChartsTakeNoFocus(page: Page) {
  await page.waitForLoadState('networkidle');
  for (const part of await page.getByRole('img').locator('[tabindex]').all()) {
    await part.focus();
    await expect.soft(part).not.toBeFocused();
  }
}

test.describe.configure({ timeout: 720_000 });

test('no screen or page is left out of the scan', () => {
  expect([...Object.keys(SCREENS), ...WAY_IN].sort()).toEqual(screenPaths().sort());
  expect([...OPEN_PAGES, ...STAFF_PAGES].sort()).toEqual(pagePaths().sort());
});

for (const look of [
  { scheme: 'dark', language: 'tr', size: 'phone' },
  { scheme: 'light', language: 'en', size: 'wide' },
] as const) {
  test.describe(Object.values(look).join(', '), () => {
    test.use({ ...look, ownServer: true });

    test('no screen of the app has a finding', async ({ server, newDevice }) => {
      await seedDemo(server);
      const linkTo = await demoLinks(await server.signIn(DEMO_EMAIL));
      const { page } = await newDevice({ reader: { email: DEMO_EMAIL }, reducedMotion: 'reduce' });

      for (const [path, [words, ...sheets]] of Object.entries(SCREENS)) {
        await page.goto(linkTo(path));
        await seen(page, words);
        if (CHARTED.includes(path)) await expectChartsTakeNoFocus(page);
        await scan(page, `/${path}`);
        for (const button of sheets) {
          await tap(page, button);
          const close = page.getByRole('dialog').getByRole('button', { name: /^(Close|Kapat)$/ });
          await close.last().click({ trial: true });
          await scan(page, `/${path} ${button}`);
          await close.last().click();
          await expect(page.getByRole('dialog')).toHaveCount(0);
        }
      }

      await page.goto(linkTo('books/:bookId/pdf'));
      await giveFile(page.getByRole('button', { name: /PDF/ }), 'kitap.pdf', await samplePdf(2));
      await seen(page, 'Leaf 1.');
      await scan(page, 'an open PDF');

      await page.goto('/me');
      await tap(page, /^(Sign out|Çıkış yap)$/);
      await press(page.getByRole('dialog'), /^(Sign out|Çıkış yap)$/);
      await seen(page, /Continue with e-mail|E-postayla devam et/);
      await scan(page, '/welcome');
      await tap(page, /Continue with e-mail|E-postayla devam et/);
      await page.getByLabel(/E-mail address|E-posta adresi/).fill('yeni@example.com');
      await scan(page, '/sign-in');
      await tap(page, /Send code|Kod gönder/);
      await seen(page, /Check your inbox|Gelen kutuna bak/);
      await scan(page, '/sign-in/code');
      const code = await server.mailbox.latestCode('yeni@example.com');
      await page.getByLabel(/Sign-in code|Giriş kodu/).fill(code);
      await seen(page, /Open my library|Kütüphanemi aç/);
      await scan(page, '/sign-in/nickname');
    });
  });
}

test.describe('the site', () => {
  test.use({ ownServer: { next: true } });

  test('no legal or staff page has a finding', async ({ server, newDevice }) => {
    await seedDemo(server);
    await server.control('/moderators', { email: MODERATOR });
    const { page } = await newDevice({ reader: null, size: 'wide', isMobile: false });
    async function scanPages(paths: string[]) {
      for (const colorScheme of SCHEME_NAMES) {
        await page.emulateMedia({ colorScheme });
        for (const path of paths) {
          await page.goto(`/${path}`);
          await expect(page).toHaveURL(`/${path}`);
          await scan(page, `/${path}, ${colorScheme}`);
        }
      }
    }

    await scanPages(OPEN_PAGES);
    await page.getByLabel('E-mail').fill(MODERATOR);
    await tap(page, 'Send code');
    await expect(page.getByLabel('Code')).toBeVisible();
    await page.getByLabel('Code').fill(await server.mailbox.latestCode(MODERATOR));
    await tap(page, 'Sign in');
    await seen(page, 'ucuz kitap burada');
    await scanPages(STAFF_PAGES);
  });
});
