export { signOutOthers as POST } from '../../../../server/auth/handlers';
export * from '../../../../server/http/otherMethods';
