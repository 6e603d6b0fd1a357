import { answerTwins, isClaimedByOther, type TwinAnswer, type TwinCopies } from '@rafta/logic/home';
import { groupBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { useMergeOptions } from '@/entities/merge/useMergeOptions';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { saveBulkEdit } from '@/entities/selection/saveBulkEdit';
import { useIsLocked } from '@/state/plan';

interface Props {
  pairs: readonly TwinCopies[];
  visible: boolean;
  onClose: () => void;
}

export function AnswerAllSheet({ pairs, ...sheet }: Props): ReactElement {
  const { t } = useTranslation(['combine', 'shelf']);
  const nameOf = useOwnerName();
  const options = { ...useMergeOptions(), isLocked: useIsLocked() };

  function item(label: string, answer: TwinAnswer, some: readonly TwinCopies[]): MenuItem {
    function onPress(): Promise<boolean> {
      const byOwnId = new Map(some.map((pair) => [pair.own.id, pair]));
      return saveBulkEdit(uniq(some.map(({ own }) => own)), (library, { id }) => {
        const pair = byOwnId.get(id);
        return pair ? answerTwins(library, pair, answer, options) : [];
      });
    }
    return { label, description: t('shelf:books', { count: some.length }), onPress };
  }

  const claimed = pairs.filter(isClaimedByOther);
  const byHousemate = Object.entries(groupBy(pairs, ({ other }) => other.ownerId ?? ''));
  const items = [
    ...(claimed.length > 0 ? [item(t('copies.answerAll.claimed'), 'theirs', claimed)] : []),
    item(t('copies.answerAll.mine'), 'mine', pairs),
    ...byHousemate.map(([id, some]) =>
      item(t('copies.answerAll.theirs', { name: nameOf(id) }), 'theirs', some),
    ),
    item(t('copies.answerAll.two'), 'two', pairs),
  ];
  return (
    <MenuSheet {...sheet} title={t('copies.allTitle', { count: pairs.length })} items={items} />
  );
}
