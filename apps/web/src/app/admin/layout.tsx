import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { requestStrings } from './_parts/staffContext';

export async function generateMetadata(): Promise<Metadata> {
  return { title: (await requestStrings()).strings.moderation, robots: { index: false } };
}

export default async function StaffLayout({
  children,
}: {
  children: ReactNode;
}): Promise<ReactNode> {
  return <div lang={(await requestStrings()).language}>{children}</div>;
}
