export { listCircleLoans as GET } from '../../../../../server/modules/loans/handlers';
export * from '../../../../../server/platform/http/otherMethods';
