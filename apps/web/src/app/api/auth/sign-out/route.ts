export { signOut as POST } from '../../../../server/modules/auth/handlers';
export * from '../../../../server/platform/http/otherMethods';
