import '@/device/polyfills';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { start } from '@/startup/start';
import { createApp } from './App';
import type { Services } from '@/device/services';
import { connectNotifications } from '@/features/reading/timer/timerNotice';
import { connectWidgets } from '@/features/reading/widgets/connectWidgets';

export function runOnPhone(services: Services): void {
  const App = createApp(start(services));
  connectNotifications();
  connectWidgets();
  AppRegistry.registerComponent(name, () => App);
}
