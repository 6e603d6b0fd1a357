import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import type { Piece } from './useFurnitureMenu';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'> {
  piece: Piece;
  onMenu: (piece: Piece) => void;
}

export function OptionsButton({ piece, onMenu, ...look }: Props): ReactElement {
  const { t } = useTranslation('library');
  const label = t('options', { name: piece.name });
  return <IconButton icon={Ellipsis} label={label} onPress={() => onMenu(piece)} {...look} />;
}
