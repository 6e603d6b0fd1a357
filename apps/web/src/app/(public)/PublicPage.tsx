import { field, type AppLanguage } from '@rafta/types';
import { headers } from 'next/headers';
import { preferredLanguage } from '../../server/platform/http/language';
import type { Metadata } from 'next';
import type { ReactElement, ReactNode } from 'react';
import { currentScope } from '../../server/platform/http/scope';

export interface PublicPageProps {
  searchParams: Promise<{ lang?: string | string[] }>;
}

/** The link's `lang`, or else the browser's language. */
export async function pageLanguage({ searchParams }: PublicPageProps): Promise<AppLanguage> {
  const { lang } = await searchParams;
  return field.appLanguage.safeParse(lang).data ?? preferredLanguage(await headers());
}

const TITLES = {
  privacy: { en: 'Privacy policy', tr: 'Gizlilik politikası' },
  terms: { en: 'Terms of use', tr: 'Kullanım koşulları' },
  'child-safety': { en: 'Child safety standards', tr: 'Çocuk güvenliği standartları' },
  'delete-account': { en: 'Delete your account', tr: 'Hesabını sil' },
};
type PageName = keyof typeof TITLES;

const WORDS = {
  en: { other: 'tr', otherName: 'Türkçe', operator: 'This server is run by', contact: 'Write to' },
  tr: { other: 'en', otherName: 'English', operator: 'Sunucuyu işleten:', contact: 'İletişim:' },
};

const LINK =
  'inline-flex min-h-11 items-center text-accent-text underline-offset-4 hover:underline';

export const metadataFor =
  (page: PageName) =>
  async (props: PublicPageProps): Promise<Metadata> => ({
    title: TITLES[page][await pageLanguage(props)],
  });

interface Props {
  page: PageName;
  language: AppLanguage;
  children: ReactNode;
}

/** The frame of the pages that anyone can open without the app. */
export function PublicPage({ page, language, children }: Props): ReactElement {
  const { RAFTA_OPERATOR: operator, RAFTA_CONTACT_EMAIL: contact } =
    currentScope().context.settings;
  const words = WORDS[language];
  return (
    <div lang={language} className="mx-auto flex min-h-dvh max-w-170 flex-col gap-8 px-5 py-4">
      <header className="flex items-center justify-between">
        <a href="/" className="type-title inline-flex min-h-11 items-center">
          Raf<span className="text-accent-text">ta</span>
        </a>
        <a href={`?lang=${words.other}`} lang={words.other} className={`type-small ${LINK}`}>
          {words.otherName}
        </a>
      </header>
      <main className="flex grow flex-col gap-6">
        <h1 className="type-display">{TITLES[page][language]}</h1>
        {children}
      </main>
      <footer className="type-small border-t border-border pt-4 text-text-muted">
        {operator && (
          <p>
            {words.operator} {operator}
          </p>
        )}
        {contact && (
          <a href={`mailto:${contact}`} className={LINK}>
            {words.contact} {contact}
          </a>
        )}
        <nav className="flex flex-wrap gap-x-5">
          {Object.entries(TITLES).map(([name, title]) => (
            <a key={name} href={`/${name}?lang=${language}`} className={LINK}>
              {title[language]}
            </a>
          ))}
        </nav>
      </footer>
    </div>
  );
}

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
