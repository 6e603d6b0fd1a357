import type { FC } from 'react';

export const WidgetWork: FC = () => null;
