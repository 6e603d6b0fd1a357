import { Activity, ChevronRight, EyeOff, Flag, ScrollText, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { SignOutButton } from './SignOutButton';
import type { StaffContext } from './staffContext';
import { Wordmark } from './ui';

const PAGES = [
  { name: 'reports', href: '/admin', Icon: Flag },
  { name: 'readers', href: '/admin/readers', Icon: Users },
  { name: 'content', href: '/admin/content', Icon: EyeOff },
  { name: 'audit', href: '/admin/audit', Icon: ScrollText },
  { name: 'status', href: '/admin/status', Icon: Activity },
] as const;

interface Props {
  staff: StaffContext;
  page: (typeof PAGES)[number]['name'];
  children: ReactNode;
}

export function StaffPage({ staff: { strings, moderator }, page, children }: Props): ReactNode {
  return (
    <div className="flex min-h-dvh flex-col md:flex-row">
      <aside className="shrink-0 border-border bg-card p-2 max-md:border-b md:w-56 md:border-r">
        <div className="p-3">
          <Wordmark />
        </div>
        <nav aria-label={strings.moderation} className="flex flex-wrap gap-0.5 md:mt-2 md:flex-col">
          {PAGES.map(({ name, href, Icon }) => (
            <a
              key={name}
              href={href}
              aria-current={name === page ? 'page' : undefined}
              className="type-bodyStrong flex min-h-11 shrink-0 items-center gap-3 rounded-sm px-3 text-text-muted hover:text-text aria-[current]:bg-accent-tint aria-[current]:text-accent-text"
            >
              <Icon aria-hidden className="size-4" />
              {strings.pages[name]}
            </a>
          ))}
        </nav>
      </aside>
      <div className="min-w-0 flex-1">
        <header className="type-small flex h-14 items-center gap-5 border-b border-border px-4 sm:px-6">
          <p className="mr-auto flex items-center gap-2 text-text-muted">
            {strings.moderation}
            <ChevronRight aria-hidden className="size-3" />
            <span className="text-text">{strings.pages[page]}</span>
          </p>
          <span className="truncate text-text-muted max-sm:hidden">{moderator}</span>
          <SignOutButton strings={strings} />
        </header>
        <main className="flex flex-col gap-5 p-4 sm:p-6">
          <div>
            <h1 className="type-display">{strings.pages[page]}</h1>
            <p className="mt-1 text-text-muted">{strings.leads[page]}</p>
          </div>
          {children}
        </main>
      </div>
    </div>
  );
}
