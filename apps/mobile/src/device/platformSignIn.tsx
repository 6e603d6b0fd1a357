import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { radius, size, type SchemeName } from '@rafta/tokens';
import type { Nonce, PlatformProof, ProviderSetup } from '@rafta/types/endpoints/platformSignIn';
import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
} from '@react-native-google-signin/google-signin';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

interface BrandButtonProps {
  scheme: SchemeName;
  onPress: () => void;
}

/** How this device signs in with Apple or with Google. */
export interface PlatformSignIn {
  /** Null if the reader backs out. */
  prove(getNonce: () => Promise<Nonce>): Promise<PlatformProof | null>;
  /** The provider's own button, where the device has one. */
  BrandButton?: ComponentType<BrandButtonProps>;
}

const FULL_WIDTH = { width: '100%', height: size.control } as const;

const withApple: PlatformSignIn = {
  async prove(getNonce) {
    const { nonce } = await getNonce();
    try {
      // The library hashes the nonce before Apple sees it.
      const { identityToken, authorizationCode } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
        nonce,
      });
      if (!identityToken) throw new Error('Apple gave no ID token.');
      return {
        provider: 'apple',
        idToken: identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
      throw error;
    }
  },
  BrandButton: ({ scheme, onPress }) => (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={radius.md}
      style={FULL_WIDTH}
      onPress={onPress}
    />
  ),
};

const GoogleButton = ({ scheme, onPress }: BrandButtonProps): ReactElement => (
  <GoogleSigninButton
    size={GoogleSigninButton.Size.Wide}
    color={scheme}
    style={FULL_WIDTH}
    onPress={onPress}
  />
);

/** This library cannot send a nonce, so the server relies on taking each token only once. */
const withGoogle = ({ web, ios }: ProviderSetup['clientIds']): PlatformSignIn => ({
  async prove() {
    GoogleSignin.configure({ webClientId: web, iosClientId: ios });
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const { data: account } = await GoogleSignin.signIn();
    if (!account) return null;
    if (!account.idToken) throw new Error('Google gave no ID token.');
    // Otherwise the next sign-in would be handed the same token.
    await GoogleSignin.clearCachedAccessToken(account.idToken).catch(() => null);
    await GoogleSignin.signOut().catch(() => null);
    return { provider: 'google', idToken: account.idToken };
  },
  BrandButton: GoogleButton,
});

/** Null where the provider is not set up for this kind of device. */
export function platformSignIn({ provider, clientIds }: ProviderSetup): PlatformSignIn | null {
  if (!clientIds[Platform.OS === 'ios' ? 'ios' : 'android']) return null;
  return provider === 'apple' ? withApple : withGoogle(clientIds);
}
