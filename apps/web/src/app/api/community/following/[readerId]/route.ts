export { follow as PUT, unfollow as DELETE } from '../../../../../server/community/follows';
export * from '../../../../../server/http/otherMethods';
