import { PEOPLE_LIMITS } from '@rafta/types';

const { circlesPerReader, membersPerCircle } = PEOPLE_LIMITS;

export const en = {
  nickname_refused: 'This nickname could offend, or be taken for Rafta’s staff. Choose another.',
  name_refused: 'This name is against the community rules. Choose another.',
  nickname_required: 'Choose a nickname first.',
  suspended:
    'Your nickname is suspended from the community and circles. Your library is untouched.',
  requests_off: 'This reader doesn’t take follow requests.',
  invite_unknown: 'No circle has this code. Check it, or ask for the current one.',
  circle_full: `This circle is full: it has ${membersPerCircle} members.`,
  too_many_circles: `You can be in ${circlesPerReader} circles at most. Leave one first.`,
  too_many_shares: 'You can’t share any more single books here. Share whole shelves instead.',
  loan_closed: 'This loan has already been closed.',
};

export const tr: typeof en = {
  nickname_refused:
    'Bu takma ad kırıcı olabilir ya da Rafta ekibiyle karıştırılabilir. Başka bir ad seç.',
  name_refused: 'Bu ad topluluk kurallarına aykırı. Başka bir ad seç.',
  nickname_required: 'Önce bir takma ad seç.',
  suspended: 'Takma adın toplulukta ve çevrelerde askıya alındı. Kütüphanen olduğu gibi duruyor.',
  requests_off: 'Bu okur takip isteği almıyor.',
  invite_unknown: 'Bu kodla bir çevre bulunamadı. Kodu kontrol et ya da güncelini iste.',
  circle_full: `Bu çevre dolu: ${membersPerCircle} üyesi var.`,
  too_many_circles: `En çok ${circlesPerReader} çevrede olabilirsin. Önce birinden ayrıl.`,
  too_many_shares: 'Burada daha fazla kitabı tek tek paylaşamazsın. Bunun yerine raf paylaş.',
  loan_closed: 'Bu ödünç kaydı zaten kapanmış.',
};
