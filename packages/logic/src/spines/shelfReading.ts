import type { PhotoFault, Quad, Size } from '../pictures';

/** A run of text as an engine read it. Several readings of one run may overlap. */
export interface TextLine {
  text: string;
  corners: Quad;
  /** From 0 to 1, where the engine tells. */
  confidence?: number;
}

/** Lines that follow each other along a spine. A spine has one strip, or several side by side. */
export interface Strip {
  lines: TextLine[];
  /** The spine around them, as far as the picture shows it. */
  outline: Quad;
  /** How clearly an edge parts it from the strip before, from 0 to 1. */
  parting: number;
  /** Which of the photo's shelves it is on, from the top. */
  row: number;
}

/** All that a photo says by itself, before any library is consulted. */
export interface ShelfReading extends Size {
  /** Row by row, from the left. */
  strips: Strip[];
  fault: PhotoFault | null;
}
