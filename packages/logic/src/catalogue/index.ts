export * from './scannedBooks';
export * from './topicsOf';
