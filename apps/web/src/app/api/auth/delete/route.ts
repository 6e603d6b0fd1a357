export { deleteByCode as POST } from '../../../../server/modules/auth/deleteAccount';
export * from '../../../../server/platform/http/otherMethods';
