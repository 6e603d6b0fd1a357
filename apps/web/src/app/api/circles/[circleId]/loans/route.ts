export { listCircleLoans as GET } from '../../../../../server/modules/people/loans/handlers';
export * from '../../../../../server/platform/http/otherMethods';
