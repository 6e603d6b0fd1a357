export { bookTable } from './bookTable';
export { writingsMarkdown } from './markdown';
