export {
  staffSignIn as POST,
  staffSignOut as DELETE,
} from '../../../../server/moderation/staffSession';
export * from '../../../../server/http/otherMethods';
