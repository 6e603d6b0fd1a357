export { issueNonce as POST } from '../../../../server/modules/auth/platformHandlers';
export * from '../../../../server/platform/http/otherMethods';
