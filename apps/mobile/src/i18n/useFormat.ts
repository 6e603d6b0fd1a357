import type { AppLanguage } from '@rafta/types';
import { mapValues, memoize } from 'es-toolkit';
import { useLanguage } from '.';
import { errorMessage } from './errors';
import * as format from './format';

const FORMATTERS = { ...format, errorMessage };

// The React Compiler keeps a call's result while the function and its arguments stay the same, so
// each language gets functions of its own.
const formattersFor = memoize(
  (_language: AppLanguage) =>
    mapValues(FORMATTERS, (formatter) => formatter.bind(null)) as typeof FORMATTERS,
);

/** Numbers, dates and errors as text, for a component: it is redrawn when the language changes. */
export function useFormat(): typeof FORMATTERS {
  return formattersFor(useLanguage());
}
