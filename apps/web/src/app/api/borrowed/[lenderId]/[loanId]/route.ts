export { answerLoan as POST } from '../../../../../server/modules/loans/handlers';
export * from '../../../../../server/platform/http/otherMethods';
