// What Hermes lacks: a standard URL, random values, plural rules and web streams.
import 'expo';
import 'react-native-get-random-values';
import 'intl-pluralrules';
import 'web-streams-polyfill/polyfill';
