import type { FC } from 'react';

export const ImportCompletion: FC = () => null;
