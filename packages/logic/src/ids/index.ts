import { parse, v4, v5 } from 'uuid';

const RAFTA_NAMESPACE = parse('7b0c1f0e-52a4-4d0b-9a55-1f6e3c8d24a9');

export const newId = (): string => v4();

/** The same id on every device, for a record that exists once: `derivedId('review', bookId)`. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), RAFTA_NAMESPACE);
