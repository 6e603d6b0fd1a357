export type TransferRoutes = { Import: undefined; Export: undefined };
