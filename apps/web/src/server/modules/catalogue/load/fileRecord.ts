import type { Listing } from '../listing';

export interface FileRecord {
  /** Its place in the file, from 1. */
  record: number;
  listing: Listing | null;
  problems: string[];
  /** Its reader applied the filter itself, and made no listing. */
  isFilteredOut?: true;
}
