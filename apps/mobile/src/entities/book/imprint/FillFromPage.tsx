import { untouchedFields } from '@rafta/logic/imprint';
import Camera from 'lucide-react-native/icons/camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Card } from '@/components/layout/Card';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { IconTile } from '@/components/text/IconTile';
import { RowText } from '@/components/text/RowText';
import { makeStyles } from '@/theme';
import { PageLinesSheet } from './PageLinesSheet';
import type { FormFiller } from './useFormFiller';
import { usePageReader } from './usePageReader';

/** Any words can pass for a title, so one detail alone does not show that the page was read. */
const MIN_DETAILS = 2;

/** Offers to fill a book's form from a photo of its title or imprint page, and says what came of it. */
export function FillFromPage({ filler }: { filler: FormFiller }): ReactElement {
  const { t } = useTranslation('imprint');
  const { read, progress, advice } = usePageReader({
    sought: 'details',
    onLines: async (lines) => (await filler.fillFrom(lines)) >= MIN_DETAILS,
  });
  const chooser = usePhotoChooser({ title: t('offer'), onPhoto: read });

  function choosePhoto(): void {
    Keyboard.dismiss();
    chooser.open();
  }

  const offer = (
    <SettingsGroup>
      <SettingsItem
        icon={ScanText}
        tone="accent"
        label={t('offer')}
        description={t('offerHint')}
        onPress={choosePhoto}
      />
    </SettingsGroup>
  );
  return (
    <>
      {progress ??
        (filler.lines.length > 0 ? <Outcome filler={filler} onAnother={choosePhoto} /> : offer)}
      {advice ? <Notice tone="warning" message={advice} /> : null}
      {chooser.sheet}
    </>
  );
}

function Outcome({
  filler,
  onAnother,
}: {
  filler: FormFiller;
  onAnother: () => void;
}): ReactElement {
  const { t } = useTranslation('imprint');
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const inputs = useWatch({ control: filler.form.control });
  const fields = untouchedFields(inputs, filler.filled);
  const doubts = fields.filter((field) => field in filler.doubtful).length;
  const label = fields.length > 0 ? t('filled', { count: fields.length }) : t('nothingFilled');
  useAnnouncement(label);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={ScanText} size="small" tone="accent" />
        <RowText
          label={label}
          description={doubts > 0 ? t('toCheck', { count: doubts }) : undefined}
        />
        <IconButton icon={Undo2} variant="bare" label={t('clear')} onPress={filler.clear} />
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="tinted"
          label={t('lines.open')}
          onPress={() => setChoosing(true)}
        />
        <Button compact variant="muted" icon={Camera} label={t('another')} onPress={onAnother} />
      </View>
      <PageLinesSheet filler={filler} visible={choosing} onClose={() => setChoosing(false)} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingVertical: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
