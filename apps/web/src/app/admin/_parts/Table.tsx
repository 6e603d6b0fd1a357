import type { ReactNode } from 'react';
import { CAPTION, TINTS } from './ui';

interface Props {
  /** Each column's heading, with a width class where it should not stretch. */
  columns: [heading: string, width?: string][];
  empty: string;
  children: ReactNode[];
}

const WIDE = 'table-fixed lg:[&_td]:h-12 lg:[&_td]:border-t lg:[&_td]:border-border lg:[&_td]:px-4';
// Without room for columns, a row's cells flow over as many lines as they need.
const NARROW_ROWS =
  'max-lg:block max-lg:divide-y max-lg:divide-border max-lg:*:flex max-lg:*:flex-wrap max-lg:*:items-center max-lg:*:gap-x-3 max-lg:*:gap-y-1 max-lg:*:px-4 max-lg:*:py-3 max-lg:[&_td]:min-w-0';

export function Table({ columns, empty, children }: Props): ReactNode {
  return (
    <div className="overflow-hidden rounded-md border border-border bg-card">
      {children.length === 0 ? (
        <p className="p-10 text-center text-text-muted">{empty}</p>
      ) : (
        <table className={`w-full text-left max-lg:block ${WIDE}`}>
          <thead className="max-lg:sr-only">
            <tr>
              {columns.map(([heading, width = '']) => (
                <th key={heading} scope="col" className={`${CAPTION} h-10 px-4 ${width}`}>
                  {heading}
                </th>
              ))}
            </tr>
          </thead>
          <tbody className={NARROW_ROWS}>{children}</tbody>
        </table>
      )}
    </div>
  );
}

export function Tag({
  tint = 'neutral',
  children,
}: {
  tint?: keyof typeof TINTS;
  children: string;
}): ReactNode {
  return (
    <span
      className={`type-meta rounded-full border px-2 py-0.5 whitespace-nowrap uppercase ${TINTS[tint]}`}
    >
      {children}
    </span>
  );
}

/** Labelled values; those that are empty are left out. */
export function Facts({ facts }: { facts: [label: string, value: string | null][] }): ReactNode {
  return (
    <dl className="flex flex-col gap-3">
      {facts.map(
        ([label, value]) =>
          value && (
            <div key={label} className="flex gap-x-4 max-sm:flex-col sm:items-baseline">
              <dt className={`${CAPTION} shrink-0 sm:w-44`}>{label}</dt>
              <dd className="max-h-80 min-w-0 overflow-y-auto wrap-anywhere whitespace-pre-wrap">
                {value}
              </dd>
            </div>
          ),
      )}
    </dl>
  );
}
