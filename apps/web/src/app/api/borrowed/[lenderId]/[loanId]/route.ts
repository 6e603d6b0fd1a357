export { answerLoan as POST } from '../../../../../server/modules/people/loans/handlers';
export * from '../../../../../server/platform/http/otherMethods';
