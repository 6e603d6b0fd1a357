import { deviceStore } from '@/state/deviceStore';

/** The Android channel that GoalNotification.kt posts to. */
export const GOAL_CHANNEL = 'goal-1';

export const useLockScreenGoal = deviceStore('lockScreenGoal', { on: false });
