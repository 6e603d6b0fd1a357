import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Introduction } from '@/components/text/Introduction';

interface Props {
  title: string;
  text: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInStep({ title, text, onBack, footer, children }: Props): ReactElement {
  return (
    <Screen width="form" header={<TopBar onBack={onBack} />} footer={footer}>
      <Introduction title={title} message={text} />
      {children}
    </Screen>
  );
}
