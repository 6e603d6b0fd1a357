import type { SchemeName } from '@rafta/tokens';
import type { Nonce, PlatformProof } from '@rafta/types/endpoints/platformSignIn';
import type { ComponentType } from 'react';

export interface BrandButtonProps {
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
