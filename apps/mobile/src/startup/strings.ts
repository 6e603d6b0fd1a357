import { addStrings, type English, type SharedStrings } from '@/i18n';
import * as namespaces from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: English<SharedStrings & typeof namespaces>;
  }
}

addStrings(namespaces);
