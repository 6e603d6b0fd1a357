import type { FC } from 'react';

export const ReminderGroup: FC = () => null;
