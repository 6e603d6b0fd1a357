import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  lift: (): void => trigger('impactMedium'),
  tick: (): void => trigger('selection'),
  drop: (): void => trigger('impactLight'),
  success: (): void => trigger('notificationSuccess'),
  error: (): void => trigger('notificationError'),
};
