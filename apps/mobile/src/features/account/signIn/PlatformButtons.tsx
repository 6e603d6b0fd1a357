import {
  issueNonce,
  listProviders,
  signInWithPlatform,
  type Provider,
} from '@rafta/types/endpoints/platformSignIn';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useEndpoint } from '@/api/queries';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { deviceTimeZone } from '@/device/locale';
import { platformSignIn, type PlatformSignIn } from '@/device/platformSignIn';
import { errorCode } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { beginSession } from '@/state/signIn';
import { useTheme } from '@/theme';
import { mailCode } from './mailedCode';

async function signInWith(method: PlatformSignIn): Promise<'codeMailed' | undefined> {
  const proof = await method.prove(() => call(issueNonce, {}));
  if (!proof) return;
  const reply = await call(signInWithPlatform, { body: { ...proof, timeZone: deviceTimeZone() } });
  if ('token' in reply) return void (await beginSession(reply));
  await mailCode(reply.email, reply.ticket);
  return 'codeMailed';
}

/** Apple and Google, where the server has set them up for this kind of device. */
export function PlatformButtons(): ReactElement {
  const { t } = useTranslation('signIn');
  const { errorMessage } = useFormat();
  const { scheme } = useTheme();
  const { navigate } = useNavigation();
  const setups = useEndpoint(listProviders, {}).data?.providers ?? [];
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: ({ method }: { provider: Provider; method: PlatformSignIn }) => signInWith(method),
    onSuccess: (next) => next && navigate('Code'),
  });
  // The providers' libraries fail with codes of their own.
  const failure = errorCode(error) === 'internal' ? { code: 'identity_unavailable' } : error;

  return (
    <>
      {error && <Notice tone="danger" message={errorMessage(failure)} />}
      {setups.map((setup) => {
        const { provider } = setup;
        const method = platformSignIn(setup);
        if (!method) return null;
        const start = (): void => void (isPending || mutate({ provider, method }));
        const busy = isPending && variables.provider === provider;
        return method.BrandButton && !busy ? (
          <method.BrandButton key={provider} scheme={scheme} onPress={start} />
        ) : (
          <Button
            key={provider}
            variant="muted"
            label={t(`welcome.${provider}`)}
            loading={busy}
            onPress={start}
          />
        );
      })}
    </>
  );
}
