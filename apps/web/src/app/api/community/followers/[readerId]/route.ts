export {
  acceptFollower as PUT,
  declineFollower as DELETE,
} from '../../../../../server/modules/people/community/follows';
export * from '../../../../../server/platform/http/otherMethods';
