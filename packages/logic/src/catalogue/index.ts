export * from './scannedBooks';
export * from './sightings';
export * from './topicsOf';
