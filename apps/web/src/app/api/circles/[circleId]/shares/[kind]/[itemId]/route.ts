export { share as PUT, unshare as DELETE } from '../../../../../../../server/circles/sharing';
export * from '../../../../../../../server/http/otherMethods';
