export { returnPage as POST } from '../../../server/modules/auth/platformHandlers';
