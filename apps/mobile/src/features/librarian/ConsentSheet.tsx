import { xor } from 'es-toolkit';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { itemCount, omitItems, type Payload } from './payload';
import { PayloadItems } from './PayloadItems';

interface Props<Shown extends Payload> {
  /** The sheet is open while there is one. */
  payload: Shown | null;
  recipient: string;
  onAgree: (consented: Shown) => void;
  /** Gives the ids of what the reader unticked, whether they agreed or cancelled. */
  onClose: (unticked: string[]) => void;
}

export function ConsentSheet<Shown extends Payload>(props: Props<Shown>): ReactElement {
  const { payload, recipient, onAgree, onClose } = props;
  const { t } = useTranslation(['librarian', 'common']);
  const [unticked, setUnticked] = useState<string[]>([]);
  const consented = payload && omitItems(payload, unticked);

  function close(): void {
    setUnticked([]);
    onClose(unticked);
  }

  function agree(): void {
    close();
    if (consented) onAgree(consented);
  }

  return (
    <Sheet
      visible={payload !== null}
      onClose={close}
      title={t('consent.title')}
      footer={
        <>
          <Button label={t('consent.send')} disabled={!consented} onPress={agree} />
          <Button variant="bare" label={t('common:cancel')} onPress={close} />
        </>
      }
    >
      <SettingsGroup title={t('consent.recipient')}>
        <SettingsItem
          icon={Send}
          tone="accent"
          label={recipient}
          description={t('consent.through')}
        />
      </SettingsGroup>
      <Section title={t('consent.items', { count: consented ? itemCount(consented) : 0 })}>
        {payload && (
          <PayloadItems
            payload={payload}
            unticked={unticked}
            onToggle={(id) => setUnticked(xor(unticked, [id]))}
          />
        )}
      </Section>
      <Text variant="small" tone="muted">
        {t('consent.note')}
      </Text>
    </Sheet>
  );
}
