export { trash } from '../library';
