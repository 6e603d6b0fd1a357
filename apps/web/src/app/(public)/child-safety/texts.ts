import type { AppLanguage } from '@rafta/types';
import type { ClauseTexts } from '../PublicPage';

export const CHILD_SAFETY: Record<AppLanguage, ClauseTexts> = {
  en: {
    'What is forbidden': [
      'Rafta forbids child sexual abuse and exploitation (CSAE) in every form. That includes storing, sharing or linking to child sexual abuse material (CSAM), sexualising anyone under 18, grooming, sexual extortion and trafficking. The rule covers nicknames, circle names, book details, pictures and requests to the librarian.',
    ],
    'How the app limits contact': [
      'Rafta has no chat or comments. Readers know each other by nickname, and a profile shows no name, age, photo or location. Circles and households are joined only by invitation. Any reader can be blocked, which hides each from the other.',
    ],
    'How to report': [
      'Choose Report on a reader’s profile, a circle or a librarian’s answer, and then “Child safety”. No other reader learns who reported it. You can also write to whoever runs this server. Describe what you saw and where, but never copy or send the material.',
      'If a child is in danger now, call the emergency number first: 112 in Türkiye and the European Union.',
    ],
    'What we do': [
      'Moderators are told of each report. When we learn of such content or conduct, we remove it from view, suspend the reader behind it, and report it to the competent authority, such as the police or the national hotline. We keep and hand over evidence as the law requires.',
    ],
  },
  tr: {
    'Yasak olanlar': [
      'Rafta’da çocukların cinsel istismarı ve sömürüsü (CSAE) her biçimiyle yasaktır. Çocuğun cinsel istismarını içeren materyali (CSAM) saklamak, paylaşmak ya da ona bağlantı vermek, 18 yaşından küçük birini cinselleştirmek, istismar amacıyla bir çocuğa yaklaşmak, cinsel şantaj ve çocuk ticareti buna dahildir. Kural takma adları, çevre adlarını, kitap bilgilerini, görselleri ve kütüphaneciye gönderilen istekleri kapsar.',
    ],
    'Uygulama iletişimi nasıl sınırlar': [
      'Rafta’da sohbet ve yorum yoktur. Okurlar birbirini takma adla tanır; profilde ad, yaş, fotoğraf ve konum görünmez. Çevrelere ve evlere yalnızca davetle katılınır. Her okur engellenebilir; engel, iki okuru birbirinden gizler.',
    ],
    'Nasıl bildirirsin': [
      'Bir okurun profilinde, bir çevrede ya da kütüphanecinin yanıtında Bildir’i, ardından “Çocuk güvenliği”ni seç. Kimin bildirdiğini başka hiçbir okur öğrenmez. Bu sunucuyu işletene de yazabilirsin. Neyi, nerede gördüğünü anlat; materyali asla kopyalama ve gönderme.',
      'Bir çocuk şu anda tehlikedeyse önce acil çağrı numarasını ara: Türkiye’de ve Avrupa Birliği’nde 112.',
    ],
    'Biz ne yaparız': [
      'Her bildirim moderatörlere iletilir. Böyle bir içeriği ya da davranışı öğrendiğimizde görünümden kaldırır, sorumlu okuru askıya alır ve durumu polis ya da ulusal ihbar hattı gibi yetkili makama bildiririz. Kanıtları yasaların gerektirdiği biçimde saklar ve teslim ederiz.',
    ],
  },
};
