import type { ReactNode } from 'react';
import { requestStrings } from '../_parts/staffContext';
import { Wordmark } from '../_parts/ui';
import { SignInForm } from './SignInForm';

export default async function SignInPage(): Promise<ReactNode> {
  const { language, strings } = await requestStrings();
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-4 p-5">
      <Wordmark />
      <h1 className="type-display">{strings.signIn.title}</h1>
      <SignInForm language={language} strings={strings} />
    </main>
  );
}
