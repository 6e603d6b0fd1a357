export {
  share as PUT,
  unshare as DELETE,
} from '../../../../../../../server/modules/people/circles/sharing';
export * from '../../../../../../../server/platform/http/otherMethods';
