import { LIBRARIAN_LIMITS, LIMITS, type AppLanguage } from '@rafta/types';
import type { ClauseTexts } from '../PublicPage';

const BOOKS = LIMITS.freeBooks;
const DAYS = LIMITS.trialHours / 24;
const USES = LIBRARIAN_LIMITS.uses;

export const TERMS: Record<AppLanguage, ClauseTexts> = {
  en: {
    'Your account and your library': [
      'Whoever can read your e-mail can sign in as you, so keep that inbox safe. What you put into Rafta stays yours. You allow the server to store it, and to show what you choose to share, only so that the app can work. Add only what you have the right to use.',
    ],
    'The trial and the free plan': [
      `A new account has Pro free for ${DAYS} days. Nothing is charged when the trial ends.`,
      `Without Pro, the first ${BOOKS} books that you added stay open, and the librarian answers ${USES.month} times a month. Your other books become read-only. They are never deleted for that, and export is always free.`,
    ],
    'Rafta Pro': [
      `Pro opens all your books and the 3D room, and gives ${USES.day} librarian uses a day, on every device that you sign in on. One purchase serves one account.`,
      'Your app store shows the price and takes the payment. Monthly and yearly plans renew until you cancel them in the store, and then last to the end of the period; deleting your account does not cancel them. Lifetime is one payment that never renews. Refunds follow the store’s rules, and end Pro.',
    ],
    'The librarian': [
      'Its answers are written by an AI model and can be wrong. A summary is approximate, and may reach past your page. A call that fails costs no use, and any answer can be reported.',
    ],
    'Among other readers': [
      'The community rules in the app apply to nicknames, circle names and whatever else others can see. Harassment, impersonation and unlawful content are not allowed, and anything that sexualises or endangers a child is removed and referred to the authorities. You can report and block any reader. Moderators may hide content and suspend nicknames.',
    ],
    'Availability and leaving': [
      'The service may be interrupted or may change; your library keeps working on your device meanwhile. You can export it or delete your account at any time. Nothing here limits the rights that the law gives you as a consumer.',
    ],
  },
  tr: {
    'Hesabın ve kütüphanen': [
      'E-postanı okuyabilen herkes senin adına giriş yapabilir; gelen kutunu güvende tut. Rafta’ya eklediklerin senin kalır. Yalnızca uygulamanın çalışması için, sunucunun bunları saklamasına ve paylaşmayı seçtiklerini göstermesine izin verirsin. Sadece kullanma hakkın olan içerikleri ekle.',
    ],
    'Deneme ve ücretsiz plan': [
      `Yeni hesaplarda Pro ${DAYS} gün ücretsizdir. Deneme bitince ücret alınmaz.`,
      `Pro olmadan, eklediğin ilk ${BOOKS} kitap açık kalır ve kütüphaneci ayda ${USES.month} kez yanıt verir. Diğer kitapların salt okunur olur; bu yüzden asla silinmez. Dışa aktarma her zaman ücretsizdir.`,
    ],
    'Rafta Pro': [
      `Pro, giriş yaptığın her cihazda bütün kitaplarını ve 3B odayı açar, günde ${USES.day} kütüphaneci hakkı verir. Bir satın alma tek bir hesapta geçerlidir.`,
      'Fiyatı uygulama mağazan gösterir, ödemeyi de o alır. Aylık ve yıllık planlar sen mağazadan iptal edene kadar yenilenir, iptalden sonra dönem sonuna kadar sürer; hesabını silmek aboneliği iptal etmez. Ömür boyu plan tek ödemedir, yenilenmez. İadeler mağazanın kurallarına tabidir ve Pro’yu sona erdirir.',
    ],
    Kütüphaneci: [
      'Yanıtları bir yapay zekâ modeli yazar; yanlış olabilirler. Özetler yaklaşıktır ve kaldığın sayfayı aşabilir. Başarısız bir istek hakkından düşmez; her yanıtı bildirebilirsin.',
    ],
    'Diğer okurlar arasında': [
      'Uygulamadaki topluluk kuralları takma adlar, çevre adları ve başkalarının görebildiği her şey için geçerlidir. Taciz, başkasının kimliğine bürünme ve hukuka aykırı içerik yasaktır; çocukları cinselleştiren ya da tehlikeye atan her içerik kaldırılır ve yetkililere iletilir. Her okuru bildirebilir ve engelleyebilirsin. Moderatörler içerik gizleyebilir ve takma adları askıya alabilir.',
    ],
    'Hizmetin sürekliliği ve ayrılma': [
      'Hizmet kesintiye uğrayabilir ya da değişebilir; bu sırada kütüphanen cihazında çalışmayı sürdürür. İstediğin zaman kütüphaneni dışa aktarabilir ya da hesabını silebilirsin. Buradaki hiçbir madde, yasaların tüketici olarak sana tanıdığı hakları sınırlamaz.',
    ],
  },
};
