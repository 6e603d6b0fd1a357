import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { visitorsWords } from './_parts/visit';

export async function generateMetadata(): Promise<Metadata> {
  return { title: (await visitorsWords()).words.moderation, robots: { index: false } };
}

export default async function StaffLayout({
  children,
}: {
  children: ReactNode;
}): Promise<ReactNode> {
  return <div lang={(await visitorsWords()).language}>{children}</div>;
}
