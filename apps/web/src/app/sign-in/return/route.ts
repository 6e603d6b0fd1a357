export { returnPage as POST } from '../../../server/auth/returnPage';
