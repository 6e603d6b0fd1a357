import type { FurniturePiece } from '@rafta/logic/shelving';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { usePiece } from '../furniture/usePiece';
import { useGuide } from './guide';

interface Props {
  onResume: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Leads back to a guide that the reader left halfway. */
export function UnfinishedSort(props: Props): ReactElement | null {
  const piece = useGuide(({ guide }) => guide?.request.piece);
  return piece ? <Reminder piece={piece} {...props} /> : null;
}

function Reminder({
  piece,
  onResume,
  style,
}: Props & { piece: FurniturePiece }): ReactElement | null {
  const { t } = useTranslation('sorting');
  const { name } = usePiece(piece);
  if (!name) return null;
  return (
    <Notice
      style={style}
      icon={ArrowDownAZ}
      message={t('unfinished', { name })}
      action={{ label: t('resume'), onPress: onResume }}
    />
  );
}
