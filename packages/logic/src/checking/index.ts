export * from './compareShelf';
export * from './copies';
export * from './joinParts';
export * from './outlines';
export * from './shopShelf';
export * from './sightings';
