export { returnPage as POST } from '../../../server/modules/auth/returnPage';
