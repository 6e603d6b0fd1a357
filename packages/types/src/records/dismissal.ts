import { label, text } from '../fields';
import { recordKind } from './kind';

/** A suggestion that the reader turned down. `key` identifies it, and `name` is what it was about. */
export const dismissal = recordKind({ key: text(1000), name: label(500) }, { defaults: {} });
