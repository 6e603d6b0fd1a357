export {
  listProviders as GET,
  signInWithPlatform as POST,
} from '../../../../server/auth/platformHandlers';
export * from '../../../../server/http/otherMethods';
