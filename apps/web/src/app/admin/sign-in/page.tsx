import type { ReactNode } from 'react';
import { visitorsWords } from '../_parts/visit';
import { Wordmark } from '../_parts/Wordmark';
import { SignInForm } from './SignInForm';

export default async function SignInPage(): Promise<ReactNode> {
  const { language, words } = await visitorsWords();
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-4 p-5">
      <Wordmark />
      <h1 className="type-display">{words.signIn.title}</h1>
      <SignInForm language={language} words={words} />
    </main>
  );
}
