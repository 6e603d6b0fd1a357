export { getPurchasing as GET, recordPurchase as POST } from '../../../server/plans/handlers';
export * from '../../../server/http/otherMethods';
