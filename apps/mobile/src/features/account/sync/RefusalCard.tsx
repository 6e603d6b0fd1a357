import { PLAN_REFUSALS } from '@rafta/logic/plans';
import type { RefusalCause, RefusedAction } from '@rafta/logic/sync';
import { WRITABLE_ENTITIES, type Change } from '@rafta/types';
import { countBy, uniqBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { makeStyles } from '@/theme';
import { useActionTitle, useActionValues } from './useActionText';

const SHOWN_AT_FIRST = 4;
const PAGE_SIZE = 25;

interface Handlers {
  onKeep: (change: Change) => void;
  onDiscard: (actions: RefusedAction[]) => void;
}

interface Props extends Handlers {
  cause: RefusalCause;
  /** The only card needs no button for all of its changes, since its section has one. */
  isOnly: boolean;
}

/** Everything that was refused for one reason, however much that is. */
export function RefusalCard({ cause: { code, groups }, isOnly, ...handlers }: Props): ReactElement {
  const { t } = useTranslation(['refusals', 'storage']);
  const { errorMessage } = useFormat();
  const navigation = useNavigation();
  const styles = useStyles();
  const actions = groups.flat();
  return (
    <Card testID="refusal">
      <View style={styles.lines}>
        <Text variant="subtitle">{t('changes', { count: actions.length })}</Text>
        {actions.length > 1 && <KindCounts actions={actions} />}
        <Text variant="small" tone="warning">
          {errorMessage({ code })}
        </Text>
      </View>
      {PLAN_REFUSALS.includes(code) && (
        <Button label={t('seePlans')} onPress={() => navigation.navigate('Paywall')} />
      )}
      {code === 'storage_full' && (
        <Button label={t('storage:open')} onPress={() => navigation.navigate('Storage')} />
      )}
      <Paged items={groups}>
        {(group) => <ActionGroup key={group[0]?.change.id} group={group} {...handlers} />}
      </Paged>
      {!isOnly && groups.length > 1 && (
        <Button
          variant="muted"
          label={t('discardThese')}
          onPress={() => handlers.onDiscard(actions)}
        />
      )}
    </Card>
  );
}

export function KindCounts({ actions }: { actions: readonly RefusedAction[] }): ReactElement {
  const { t } = useTranslation(['refusals', 'sync']);
  const records = uniqBy(actions, ({ change }) => change.entityId);
  const counts = countBy(records, ({ change }) => change.entity);
  const parts = WRITABLE_ENTITIES.filter((entity) => counts[entity]).map((entity) =>
    t('kindCount', { kind: t(`sync:entity.${entity}`), count: counts[entity] }),
  );
  return <Meta parts={parts} />;
}

interface PagedProps<Item> {
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

function Paged<Item>({ items, children }: PagedProps<Item>): ReactElement {
  const { t } = useTranslation('refusals');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button
          variant="bare"
          label={t('more', { count })}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function ActionGroup({
  group,
  onKeep,
  onDiscard,
}: { group: RefusedAction[] } & Handlers): ReactNode {
  const { t } = useTranslation('refusals');
  const titleOf = useActionTitle();
  const styles = useStyles();
  const [first, ...dependents] = group;
  if (!first) return null;
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <Action action={first} onKeep={onKeep} />
        </View>
        <IconButton
          icon={Trash}
          variant="bare"
          label={t('discardOne', { action: titleOf(first) })}
          onPress={() => onDiscard(group)}
        />
      </View>
      {dependents.length > 0 && (
        <View style={styles.dependents}>
          <Meta parts={t('waiting')} />
          <Paged items={dependents}>
            {(action) => <Action key={action.change.id} action={action} onKeep={onKeep} />}
          </Paged>
        </View>
      )}
    </View>
  );
}

function Action({
  action,
  onKeep,
}: { action: RefusedAction } & Pick<Handlers, 'onKeep'>): ReactElement {
  const { t } = useTranslation('refusals');
  const { formatDateTime } = useFormat();
  const titleOf = useActionTitle();
  const valuesOf = useActionValues();
  const styles = useStyles();
  const { change } = action;
  const text = String(change.set?.text ?? '');
  return (
    <View style={styles.lines}>
      <Text variant="bodyStrong">{titleOf(action)}</Text>
      {text !== '' && <Text selectable>{text}</Text>}
      {valuesOf(action).map((line) => (
        <Text key={line} selectable variant="small">
          {line}
        </Text>
      ))}
      <Meta parts={formatDateTime(change.at)} />
      {text !== '' && (
        <View style={styles.row}>
          <Button compact variant="muted" label={t('keepAsNote')} onPress={() => onKeep(change)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  lines: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  grow: { flex: 1 },
  group: {
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderColor: colors.border,
  },
  dependents: {
    gap: space.md,
    paddingLeft: space.md,
    borderLeftWidth: size.border,
    borderColor: colors.border,
  },
}));
