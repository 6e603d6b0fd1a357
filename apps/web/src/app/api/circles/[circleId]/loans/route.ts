export { listCircleLoans as GET } from '../../../../../server/modules/people/loans/circleLoans';
export * from '../../../../../server/platform/http/otherMethods';
