export { deleteMe as DELETE } from '../../../server/account/deletion';
export { getMe as GET, updateMe as PATCH } from '../../../server/account/handlers';
export * from '../../../server/http/otherMethods';
