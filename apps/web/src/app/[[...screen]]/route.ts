export { serveBrowserApp as GET } from '../../server/host/browserApp';
