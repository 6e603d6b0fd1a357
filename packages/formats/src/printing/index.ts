export * from './inventoryPdf';
export * from './labelSheet';
export * from './printout';
