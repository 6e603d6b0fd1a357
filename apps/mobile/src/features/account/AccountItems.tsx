import type { FC } from 'react';

export const AccountItems: FC = () => null;
