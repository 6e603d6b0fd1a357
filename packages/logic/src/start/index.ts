export { DeviceLibrary } from './DeviceLibrary';
export { routeReads, type VersionedLibrary } from './routeReads';
