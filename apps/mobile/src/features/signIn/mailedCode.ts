import { requestCode, verifyCode } from '@rafta/types/endpoints/account';
import { call } from '../../api/client';
import { deviceTimeZone } from '../../device/locale';
import { currentLanguage } from '../../i18n';
import { deviceStore } from '../../state/deviceStore';
import { beginSession } from '../../state/signIn';

/** Kept on the device, because the system may close the app while the reader is in their inbox. */
export const useMailedCode = deviceStore('mailedCode', { email: '', sentAt: 0 });

export async function mailCode(email: string): Promise<void> {
  await call(requestCode, { body: { email, language: currentLanguage() } });
  useMailedCode.setState({ email, sentAt: Date.now() });
}

export async function signInWithCode(code: string): Promise<void> {
  const { email } = useMailedCode.getState();
  await beginSession(await call(verifyCode, { body: { email, code, timeZone: deviceTimeZone() } }));
  useMailedCode.setState(useMailedCode.getInitialState());
}
