export { issueNonce as POST } from '../../../../server/auth/platformHandlers';
export * from '../../../../server/http/otherMethods';
