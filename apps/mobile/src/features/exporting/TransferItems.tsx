import type { FC } from 'react';

export const TransferItems: FC = () => null;
