import { HOUSEHOLD_LIMITS } from '@rafta/types/endpoints/household';

const { members, openInvitations } = HOUSEHOLD_LIMITS;

export const en = {
  household_code_unknown:
    'This code is wrong, has been used or has expired. Check it, or ask for a new one.',
  household_full: `This household is full: it has ${members} readers.`,
  already_in_household: 'You’re already in a household. To join another, leave it first.',
  own_invitation: 'This is your own invitation. The other reader enters it on their phone.',
  too_many_invitations: `You have ${openInvitations} open invitations. Withdraw one first.`,
};

export const tr: typeof en = {
  household_code_unknown:
    'Bu kod yanlış, kullanılmış ya da süresi dolmuş. Kodu kontrol et ya da yenisini iste.',
  household_full: `Bu hane dolu: ${members} okuru var.`,
  already_in_household: 'Zaten bir hanedesin. Başka birine katılmak için önce ondan ayrıl.',
  own_invitation: 'Bu senin kendi davetin. Kodu, davet ettiğin okur kendi telefonunda girer.',
  too_many_invitations: `${openInvitations} açık davetin var. Önce birini geri çek.`,
};
