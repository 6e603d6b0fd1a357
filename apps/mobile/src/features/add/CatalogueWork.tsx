import type { FC } from 'react';

export const CatalogueWork: FC = () => null;
