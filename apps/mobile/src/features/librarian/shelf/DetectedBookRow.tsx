import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Tappable } from '@/components/controls/Tappable';
import { Tick } from '@/components/controls/Tick';
import { Divider } from '@/components/layout/Divider';
import { Meta } from '@/components/text/Meta';
import { makeStyles } from '@/theme';
import { BookHeading, OwnedLocation } from '../BookHeading';
import type { DetectedBook } from './useDetectedBooks';

export function DetectedBookRow(props: DetectedBook & { onEdit: () => void }): ReactElement {
  const { spine, ticked, owned, edition, matching, toggle, onEdit } = props;
  const { isEditionDeclined, toggleEdition } = props;
  const { t } = useTranslation('librarian', { keyPrefix: 'shelf_photo' });
  const styles = useStyles();
  const editionChoice = t(isEditionDeclined ? 'myEdition' : 'notMyEdition');
  return (
    <>
      <View style={styles.line}>
        <Tappable
          role="checkbox"
          aria-checked={ticked}
          onPress={toggle}
          style={[styles.line, styles.choice]}
        >
          <Tick round checked={ticked} />
          <BookHeading book={edition ?? spine}>
            {owned && <OwnedLocation bookId={owned.id} />}
            {edition && (
              <Meta tone="accent" parts={[t('matched'), edition.year, edition.publisher]} />
            )}
            {matching && <Meta parts={t('matching')} />}
          </BookHeading>
        </Tappable>
        <IconButton
          icon={Pencil}
          variant="bare"
          label={t('edit', { title: spine.title })}
          onPress={onEdit}
        />
      </View>
      {ticked && (edition || isEditionDeclined) && (
        <Button
          compact
          variant="link"
          label={editionChoice}
          aria-label={`${editionChoice}: ${spine.title}`}
          onPress={toggleEdition}
          style={styles.editionChoice}
        />
      )}
      <Divider />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1, gap: space.md, paddingVertical: space.md },
  editionChoice: { alignSelf: 'flex-end' },
}));
