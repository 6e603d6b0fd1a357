import type { Book } from '@rafta/types';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Cover } from './Cover';
import { Icon } from '@/components/text/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import type { CoverChoice } from './saveCover';
import { useCoverUri } from './useCoverUri';

interface Props {
  /** The book being edited; a new one has none. */
  book?: Book;
  value: CoverChoice;
  onChange: (choice: CoverChoice) => void;
}

export function CoverField({ book, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('cover');
  const { size } = useTheme();
  const styles = useStyles();
  const saved = useCoverUri(book ?? { coverUrl: null });
  const uri = value === undefined ? saved : value;
  const remove = {
    label: t('remove'),
    icon: Trash,
    destructive: true,
    onPress: () => onChange(saved ? null : undefined),
  };
  const chooser = usePhotoChooser({
    title: t('title'),
    onPhoto: (photo) => onChange(photo.uri),
    alternatives: uri ? [remove] : [],
  });
  return (
    <>
      <Tappable onPress={chooser.open} style={styles.row}>
        {uri ? (
          <Cover
            plain
            title={book?.title ?? ''}
            uri={uri}
            width={size.coverResult}
            height={size.coverResultHeight}
          />
        ) : (
          <View style={styles.blank}>
            <Icon icon={Camera} />
          </View>
        )}
        <Text variant="bodyStrong" tone="accent" style={styles.label}>
          {t(uri ? 'change' : 'add')}
        </Text>
      </Tappable>
      {chooser.sheet}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  blank: {
    width: size.coverResult,
    height: size.coverResultHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xs,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  label: { flex: 1 },
}));
