export * from './labels';
export * from './packing';
export * from './unpacking';
