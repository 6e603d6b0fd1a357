export {
  listProviders as GET,
  signInWithPlatform as POST,
} from '../../../../server/modules/auth/platformHandlers';
export * from '../../../../server/platform/http/otherMethods';
