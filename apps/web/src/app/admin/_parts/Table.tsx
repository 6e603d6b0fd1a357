import type { ReactNode } from 'react';
import { CAPTION, TINTS } from './ui';

interface Props {
  /** Each column's heading, with a width class where it should not stretch. */
  columns: [heading: string, width?: string][];
  empty: string;
  children: ReactNode[];
}

export function Table({ columns, empty, children }: Props): ReactNode {
  return (
    <div className="overflow-x-auto rounded-md border border-border bg-card">
      {children.length === 0 ? (
        <p className="p-10 text-center text-text-muted">{empty}</p>
      ) : (
        <table className="w-full min-w-3xl table-fixed text-left [&_td]:h-12 [&_td]:border-t [&_td]:border-border [&_td]:px-4">
          <thead>
            <tr>
              {columns.map(([heading, width = '']) => (
                <th key={heading} scope="col" className={`${CAPTION} h-10 px-4 ${width}`}>
                  {heading}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>{children}</tbody>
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
            <div key={label} className="flex items-baseline gap-4">
              <dt className={`${CAPTION} w-44 shrink-0`}>{label}</dt>
              <dd className="max-h-80 min-w-0 overflow-y-auto wrap-anywhere whitespace-pre-wrap">
                {value}
              </dd>
            </div>
          ),
      )}
    </dl>
  );
}
