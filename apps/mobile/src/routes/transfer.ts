export type TransferRoutes = { Export: undefined };
