export const en = {
  moved: 'Moved',
  inspired: 'Inspired',
  delighted: 'Delighted',
  comforted: 'Comforted',
  gripped: 'Gripped',
  thoughtful: 'Thoughtful',
  nostalgic: 'Nostalgic',
  sad: 'Sad',
  unsettled: 'Unsettled',
  angry: 'Angry',
  confused: 'Confused',
  bored: 'Bored',
};

export const tr: typeof en = {
  moved: 'Duygulu',
  inspired: 'İlham dolu',
  delighted: 'Neşeli',
  comforted: 'Huzurlu',
  gripped: 'Heyecanlı',
  thoughtful: 'Düşünceli',
  nostalgic: 'Özlem dolu',
  sad: 'Hüzünlü',
  unsettled: 'Tedirgin',
  angry: 'Öfkeli',
  confused: 'Şaşkın',
  bored: 'Sıkılmış',
};
