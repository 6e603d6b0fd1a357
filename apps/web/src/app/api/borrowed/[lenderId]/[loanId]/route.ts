export { answerLoan as POST } from '../../../../../server/loans/handlers';
export * from '../../../../../server/http/otherMethods';
