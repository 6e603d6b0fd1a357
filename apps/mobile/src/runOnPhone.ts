// What Hermes lacks comes first: a standard URL, random values, plural rules and web streams.
import 'expo';
import 'react-native-get-random-values';
import 'intl-pluralrules';
import 'web-streams-polyfill/polyfill';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { createApp } from './App';
import type { Services } from '@/device/services';
import { connectNotifications } from '@/features/reading/timer/timerNotice';
import { connectWidgets } from '@/features/reading/widgets/connectWidgets';

export function runOnPhone(services: Services): void {
  const App = createApp(services);
  connectNotifications();
  connectWidgets();
  AppRegistry.registerComponent(name, () => App);
}
