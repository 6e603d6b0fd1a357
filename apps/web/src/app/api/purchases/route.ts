export {
  getPurchasing as GET,
  recordPurchase as POST,
} from '../../../server/modules/plans/handlers';
export * from '../../../server/platform/http/otherMethods';
