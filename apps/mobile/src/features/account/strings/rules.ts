export const en = {
  title: 'Community rules',
  respect: {
    title: 'Be kind',
    text: 'No insults, threats, hate or harassment, whether in a nickname, a circle’s name or a request.',
  },
  honesty: {
    title: 'Be yourself',
    text: 'Don’t pose as another person, an author or Rafta’s staff.',
  },
  privacy: {
    title: 'Keep readers anonymous',
    text: 'Don’t reveal anyone’s real name or contact details, or try to find them out.',
  },
  content: {
    title: 'Keep it about books',
    text: 'No advertising, spam, sexual content or anything against the law.',
  },
  moderation: {
    title: 'Report and block',
    text: 'You can report or block any reader from their profile. Moderators review reports, and may hide content or suspend a nickname.',
  },
};

export const tr: typeof en = {
  title: 'Topluluk kuralları',
  respect: {
    title: 'Nazik ol',
    text: 'Takma adlarda, çevre adlarında ve isteklerde hakarete, tehdide, nefrete ve tacize yer yok.',
  },
  honesty: {
    title: 'Kendin ol',
    text: 'Başka biri, bir yazar ya da Rafta ekibinden biri gibi davranma.',
  },
  privacy: {
    title: 'Okurların gizliliğini koru',
    text: 'Kimsenin gerçek adını ya da iletişim bilgilerini paylaşma, öğrenmeye de çalışma.',
  },
  content: {
    title: 'Konumuz kitaplar',
    text: 'Reklam, istenmeyen ileti, cinsel içerik ve yasa dışı her şey yasak.',
  },
  moderation: {
    title: 'Bildir ve engelle',
    text: 'Her okuru profilinden bildirebilir ya da engelleyebilirsin. Moderatörler bildirimleri inceler; içeriği gizleyebilir ya da takma adı askıya alabilir.',
  },
};
