import { requestCode, verifyCode } from '@rafta/types/endpoints/account';
import { call } from '@/api/client';
import { deviceTimeZone } from '@/device/locale';
import { currentLanguage } from '@/i18n';
import { deviceStore } from '@/state/deviceStore';
import { readSavedSession } from '@/state/savedSession';
import { beginSession } from '@/state/signIn';

interface MailedCode {
  email: string;
  sentAt: number;
  /** From a platform sign-in that waits for this address to be proved. */
  ticket?: string;
}

/** Kept on the device, because the system may close the app while the reader is in their inbox. */
export const useMailedCode = deviceStore<MailedCode>('mailedCode', { email: '', sentAt: 0 });

export async function mailCode(email: string, ticket?: string): Promise<void> {
  await call(requestCode, { body: { email, language: currentLanguage() } });
  useMailedCode.setState({ email, ticket, sentAt: Date.now() });
}

export async function signInWithCode(code: string): Promise<void> {
  // After a restart, the system can fill in the code before the address has been read back.
  await useMailedCode.loaded;
  const { email, ticket } = useMailedCode.getState();
  const { former } = await readSavedSession();
  const formerId = former?.email === email ? former.id : undefined;
  const body = { email, code, ticket, formerId, timeZone: deviceTimeZone() };
  await beginSession(await call(verifyCode, { body }));
  useMailedCode.setState(useMailedCode.getInitialState(), true);
}
