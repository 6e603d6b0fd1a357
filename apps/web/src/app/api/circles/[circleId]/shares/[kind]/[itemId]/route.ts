export {
  share as PUT,
  unshare as DELETE,
} from '../../../../../../../server/modules/people/circles/shares';
export * from '../../../../../../../server/platform/http/otherMethods';
