export { verifyCode as POST } from '../../../../server/auth/handlers';
export * from '../../../../server/http/otherMethods';
