export {
  staffSignIn as POST,
  staffSignOut as DELETE,
} from '../../../../server/modules/moderation/staffSession';
export * from '../../../../server/platform/http/otherMethods';
