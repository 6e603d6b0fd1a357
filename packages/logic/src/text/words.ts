import { fold } from './fold';

const WORD = /[\p{L}\p{N}]+/gu;

/** The words of a text as they are matched. */
export const foldedWords = (text: string): string[] => fold(text).match(WORD) ?? [];
