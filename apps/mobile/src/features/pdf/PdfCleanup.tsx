import type { FC } from 'react';

export const PdfCleanup: FC = () => null;
