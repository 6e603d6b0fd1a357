export {
  staffSignIn as POST,
  staffSignOut as DELETE,
} from '../../../../server/modules/auth/staffSession';
export * from '../../../../server/platform/http/otherMethods';
