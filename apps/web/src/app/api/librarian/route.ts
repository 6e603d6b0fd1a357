export { getLibrarian as GET, askLibrarian as POST } from '../../../server/librarian/handlers';
export * from '../../../server/http/otherMethods';
