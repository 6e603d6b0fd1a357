export {
  share as PUT,
  unshare as DELETE,
} from '../../../../../../../server/modules/circles/sharing';
export * from '../../../../../../../server/platform/http/otherMethods';
