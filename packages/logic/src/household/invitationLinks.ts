const INVITATION_LINK = /^rafta:\/\/household\?code=(\w+)$/;

export const invitationLink = (code: string): string => `rafta://household?code=${code}`;

export const invitationCodeOf = (link: string): string | undefined =>
  INVITATION_LINK.exec(link)?.[1];
