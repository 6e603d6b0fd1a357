export type TransferRoutes = Record<never, never>;
