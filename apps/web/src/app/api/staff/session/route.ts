export {
  staffSignIn as POST,
  staffSignOut as DELETE,
} from '../../../../server/modules/people/moderation/staffSession';
export * from '../../../../server/platform/http/otherMethods';
