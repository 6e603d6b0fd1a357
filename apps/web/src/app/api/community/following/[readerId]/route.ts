export { follow as PUT, unfollow as DELETE } from '../../../../../server/modules/community/follows';
export * from '../../../../../server/platform/http/otherMethods';
