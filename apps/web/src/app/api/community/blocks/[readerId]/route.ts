export { block as PUT, unblock as DELETE } from '../../../../../server/community/blocks';
export * from '../../../../../server/http/otherMethods';
