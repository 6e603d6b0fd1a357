import type { FC } from 'react';

export const LockScreenGroup: FC = () => null;
