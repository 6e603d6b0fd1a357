export { block as PUT, unblock as DELETE } from '../../../../../server/modules/community/blocks';
export * from '../../../../../server/platform/http/otherMethods';
