export {
  getPurchasing as GET,
  recordPurchase as POST,
} from '../../../server/modules/plans/purchases';
export * from '../../../server/platform/http/otherMethods';
