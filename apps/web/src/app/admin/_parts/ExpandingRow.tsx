'use client';

import { ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';

interface Props {
  /** The instant that the row starts with, which is also its button. */
  at: string;
  cells: ReactNode[];
  children: ReactNode;
}

export function ExpandingRow({ at, cells, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <tr onClick={() => setOpen(!open)} className="cursor-pointer hover:bg-muted">
        <td className="max-lg:-my-2 max-lg:w-full">
          <button
            aria-expanded={open}
            className="type-mono flex min-h-11 cursor-pointer items-center gap-2 text-text-muted"
          >
            <ChevronRight aria-hidden className={`size-4 ${open ? 'rotate-90' : ''}`} />
            <time dateTime={at}>{at.replace(/T(\d+:\d+).*/, ' $1')}</time>
          </button>
        </td>
        {cells.map((cell, column) => (
          <td key={column} className="truncate max-lg:last:w-full max-lg:last:text-text-muted">
            {cell}
          </td>
        ))}
      </tr>
      {open && (
        <tr className="bg-background">
          <td colSpan={cells.length + 1} className="w-full py-1 lg:py-5">
            {children}
          </td>
        </tr>
      )}
    </>
  );
}
