import type { TransferRoutes } from '../../routes/transfer';
import type { ScreenTable } from '../screenTable';

export const transferScreens: ScreenTable<TransferRoutes> = {};
