export { deleteMe as DELETE } from '../../../server/modules/auth/deleteAccount';
export { getMe as GET, updateMe as PATCH } from '../../../server/modules/account/handlers';
export * from '../../../server/platform/http/otherMethods';
