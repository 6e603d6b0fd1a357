// What Hermes lacks: a standard URL, random values, plural rules, web streams and finalization.
import 'expo';
import 'react-native-get-random-values';
import 'intl-pluralrules';
import 'web-streams-polyfill/polyfill';
import './finalizationRegistry';
