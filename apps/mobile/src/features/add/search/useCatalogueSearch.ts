import { typedLine } from '@rafta/logic/books';
import type { ReplyOf } from '@rafta/types';
import { MAX_QUERY_LENGTH, searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useEndpoint } from '@/api/queries';
import { useDebouncedText } from '@/components/forms/useDebouncedText';

const MIN_QUERY_LENGTH = 2;

interface CatalogueSearch {
  /** What was last searched for, or nothing. */
  asked: string;
  search: UseQueryResult<ReplyOf<typeof searchCatalogue>, unknown>;
  /** Searches without waiting, and for a single letter too. */
  submit(): void;
}

/** Searches whenever the typing pauses. */
export function useCatalogueSearch(typed: string): CatalogueSearch {
  const text = typedLine(typed).slice(0, MAX_QUERY_LENGTH);
  const [asked, setAsked] = useState(text);
  useDebouncedText(text, () =>
    setAsked(text.length >= MIN_QUERY_LENGTH || asked === text ? text : ''),
  );
  const search = useEndpoint(
    searchCatalogue,
    { query: { q: asked } },
    { enabled: asked !== '', placeholderData: keepPreviousData },
  );
  return { asked, search, submit: () => setAsked(text) };
}
