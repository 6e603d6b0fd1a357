import type { Choice, Preview } from '@rafta/formats/importing';
import { BOOK_STATUSES } from '@rafta/types';
import { xor } from 'es-toolkit';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';

interface Props {
  preview: Preview;
  choice: Choice;
  onChange: (choice: Choice) => void;
}

/** Other apps also list wishes and borrowed books, which a home's catalogue may leave out. */
export function ImportOptions({ preview, choice, onChange }: Props): ReactElement | null {
  const { t } = useTranslation(['importing', 'book']);
  const { freshByStatus, freshOwned, groups } = preview;
  const statuses = BOOK_STATUSES.filter((status) => freshByStatus[status]);
  const marksOwned = freshOwned > 0 && freshOwned < groups.fresh.length;
  const unownedToggle = (
    unowned: Choice['unowned'],
  ): ComponentProps<typeof SettingsItem>['toggle'] => ({
    checked: choice.unowned === unowned,
    onChange: (checked) => onChange({ ...choice, unowned: checked ? unowned : 'owned' }),
  });
  if (statuses.length === 0) return null;
  return (
    <Section title={t('preview.bring')}>
      <ChipRow wrap label={t('book:statusLabel')}>
        {statuses.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            tone={status}
            icon={choice.statuses.includes(status) ? Check : Plus}
            label={t(`book:status.${status}`)}
            count={freshByStatus[status]}
            selected={choice.statuses.includes(status)}
            onPress={() => onChange({ ...choice, statuses: xor(choice.statuses, [status]) })}
          />
        ))}
      </ChipRow>
      {marksOwned && (
        <SettingsGroup>
          <SettingsItem
            icon={House}
            label={t('preview.ownedOnly')}
            description={t('preview.owned', { count: freshOwned })}
            toggle={unownedToggle('leftOut')}
          />
          {choice.unowned !== 'leftOut' && (
            <SettingsItem
              icon={BookDashed}
              label={t('preview.neverOwned')}
              description={t('preview.neverOwnedHint')}
              toggle={unownedToggle('neverOwned')}
            />
          )}
        </SettingsGroup>
      )}
    </Section>
  );
}
