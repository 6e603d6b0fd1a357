import { space } from '@rafta/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Checkbox } from '@/components/controls/Checkbox';
import { FieldError } from '@/components/forms/FieldError';
import { Sheet } from '@/components/sheets/Sheet';
import { CommunityRules } from '../CommunityRules';

interface Props {
  accepted: boolean;
  error?: string;
  onChange: (accepted: boolean) => void;
}

export function RulesConsent({ accepted, error, onChange }: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'rules', 'common']);
  const [reading, setReading] = useState(false);
  const close = (): void => setReading(false);
  return (
    <View style={styles.consent}>
      <Checkbox label={t('nickname.accept')} checked={accepted} onChange={onChange} />
      <FieldError error={error} />
      <Button
        compact
        variant="muted"
        label={t('nickname.readRules')}
        onPress={() => setReading(true)}
        style={styles.read}
      />
      <Sheet
        visible={reading}
        onClose={close}
        title={t('rules:title')}
        footer={<Button variant="muted" label={t('common:done')} onPress={close} />}
      >
        <CommunityRules />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ consent: { gap: space.xs }, read: { alignSelf: 'flex-start' } });
