import { cssVariables, typeScale, type SchemeName } from '@rafta/tokens';
import type { Metadata, Viewport } from 'next';
import type { ReactNode } from 'react';
import './styles.css';

export const metadata: Metadata = { title: { default: 'Rafta', template: '%s · Rafta' } };
export const viewport: Viewport = { colorScheme: 'dark light' };

const declarations = (scheme: SchemeName): string =>
  Object.entries(cssVariables(scheme, 'amber'))
    .map(([name, value]) => `${name}:${value}`)
    .join(';');

const TOKENS = [
  `:root{${declarations('dark')}}`,
  `@media (prefers-color-scheme:light){:root{${declarations('light')}}}`,
  // The app's type scale, as classes from `type-title` to `type-caption`.
  ...Object.entries(typeScale).map(
    ([name, { fontFamily, fontSize, lineHeight, letterSpacing }]) =>
      `.type-${name}{font:${fontSize}px/${lineHeight}px ${fontFamily},sans-serif;letter-spacing:${letterSpacing}px}`,
  ),
].join('');

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="en">
      <head>
        <style>{TOKENS}</style>
      </head>
      <body className="type-body bg-background text-text antialiased">{children}</body>
    </html>
  );
}
