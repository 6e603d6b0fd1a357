export {
  block as PUT,
  unblock as DELETE,
} from '../../../../../server/modules/people/community/blocks';
export * from '../../../../../server/platform/http/otherMethods';
