export { serveBrowserApp as GET } from '../../server/browserApp';
