export type CatalogueServices = Record<never, never>;
