export { en } from './importing/en';
export { tr } from './importing/tr';
