import { REASON_NAMES } from '@rafta/logic/people';

export const en = {
  action: 'Report',
  name: 'Report {{name}}',
  pick: 'What do you want to report?',
  link: 'Report an author or topic',
  answer: 'Report this answer',
  text: 'A moderator will look at it. No other reader learns who reported it.',
  answerText:
    'A moderator will read the answer, including any of your notes that it quotes. Nothing else is sent.',
  reason: 'What is wrong?',
  needsReason: 'Choose a reason.',
  details: 'Details (optional)',
  tooLong: 'Keep it to {{count, number}} characters.',
  send: 'Send report',
  sent: 'Thank you. A moderator will look at it.',
  reasons: REASON_NAMES.en,
};

export const tr: typeof en = {
  action: 'Bildir',
  name: 'Bildir: {{name}}',
  pick: 'Neyi bildirmek istiyorsun?',
  link: 'Bir yazarı ya da konuyu bildir',
  answer: 'Bu yanıtı bildir',
  text: 'Bir moderatör inceleyecek. Kimin bildirdiğini başka hiçbir okur öğrenmez.',
  answerText:
    'Bir moderatör yanıtı, içinde geçen notlarınla birlikte okuyacak. Başka hiçbir şey gönderilmez.',
  reason: 'Sorun ne?',
  needsReason: 'Bir neden seç.',
  details: 'Ayrıntılar (isteğe bağlı)',
  tooLong: 'En çok {{count, number}} karakter yazabilirsin.',
  send: 'Bildirimi gönder',
  sent: 'Teşekkürler. Bir moderatör inceleyecek.',
  reasons: REASON_NAMES.tr,
};
