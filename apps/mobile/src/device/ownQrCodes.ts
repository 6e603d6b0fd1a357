import { invitationCodeOf } from '@rafta/logic/household';
import { labelledShelfId } from '@rafta/logic/moving';

/** A shelf's label or an invitation, unlike the QR codes that publishers print on covers. */
export const isOwnQrCode = (text: string): boolean =>
  Boolean(labelledShelfId(text) ?? invitationCodeOf(text));
