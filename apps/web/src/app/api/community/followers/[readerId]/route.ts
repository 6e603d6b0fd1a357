export {
  acceptFollower as PUT,
  declineFollower as DELETE,
} from '../../../../../server/community/follows';
export * from '../../../../../server/http/otherMethods';
