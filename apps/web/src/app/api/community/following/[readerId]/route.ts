export {
  follow as PUT,
  unfollow as DELETE,
} from '../../../../../server/modules/people/community/follows';
export * from '../../../../../server/platform/http/otherMethods';
