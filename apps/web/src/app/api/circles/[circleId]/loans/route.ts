export { listCircleLoans as GET } from '../../../../../server/loans/handlers';
export * from '../../../../../server/http/otherMethods';
