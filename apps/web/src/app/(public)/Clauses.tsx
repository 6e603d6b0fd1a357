import type { ReactNode } from 'react';

/** Each heading with its paragraphs. */
export type ClauseTexts = Record<string, string[]>;

export function Clauses({ texts }: { texts: ClauseTexts }): ReactNode {
  return Object.entries(texts).map(([heading, paragraphs]) => (
    <section key={heading} className="flex flex-col gap-2">
      <h2 className="type-subtitle">{heading}</h2>
      {paragraphs.map((paragraph) => (
        <p key={paragraph} className="text-text-muted">
          {paragraph}
        </p>
      ))}
    </section>
  ));
}
