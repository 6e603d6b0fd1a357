import { newId } from '@rafta/logic/ids';
import { createBookcase, createPileOrBox, createRoom, SHELF_COUNT } from '@rafta/logic/shelving';
import { BOOKCASE_KINDS, type BookcaseKind } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Field } from '@/components/forms/Field';
import { Segmented } from '@/components/controls/Segmented';
import { Sheet } from '@/components/sheets/Sheet';
import { Stepper } from '@/components/controls/Stepper';
import { useBusy } from '@/components/controls/useBusy';
import { useRows } from '@/state/records';
import { save } from '@/state/save';
import { nameProblem } from './nameProblem';
import { NOUNS } from './placeNames';

const SUGGESTED_ROOMS = ['living', 'study', 'bedroom', 'hall'] as const;

interface Props {
  visible: boolean;
  /** Without one, a new room is made around the bookcase. */
  roomId?: string;
  onClose: () => void;
  onCreated: (bookcaseId: string) => void;
}

interface FormValues {
  kind?: BookcaseKind;
  roomName?: string;
  name?: string;
  shelfCount?: number;
  submitted?: true;
}

function firstFreeName(
  taken: readonly { name: string }[],
  nameOf: (number: number) => string,
): string {
  const names = new Set(taken.map(({ name }) => name));
  let number = taken.length + 1;
  while (names.has(nameOf(number))) number += 1;
  return nameOf(number);
}

/** Every field comes filled in, so one tap is enough. */
export function NewBookcaseSheet({ visible, roomId, onClose, onCreated }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const { t: common } = useTranslation('common');
  const rooms = useRows('room');
  const suggestions = SUGGESTED_ROOMS.map((key) => t(`create.${key}`)).filter(
    (suggestion) => !rooms.some((room) => room.name === suggestion),
  );
  const [values, setValues] = useState<FormValues>({});
  const { kind = 'shelves' } = values;
  // Boxes travel between rooms, so they are numbered through the whole home.
  const alike = useRows('bookcase').filter(
    (other) => other.kind === kind && (kind === 'box' || other.roomId === roomId),
  );
  const usualName = firstFreeName(alike, (number) => t(`create.${NOUNS[kind]}Name`, { number }));
  const change = (part: FormValues): void => setValues((current) => ({ ...current, ...part }));
  const roomName = values.roomName ?? suggestions[0] ?? '';
  const { name = usualName, shelfCount = SHELF_COUNT.usual } = values;
  const roomProblem = roomId ? undefined : nameProblem(t, roomName);
  const problem = nameProblem(t, name);

  const [busy, submit] = useBusy(async () => {
    if (roomProblem || problem) return change({ submitted: true });
    const bookcase = { id: newId(), roomId: roomId ?? newId(), name, shelfCount };
    // The suggested names move on once these are taken, and the closing sheet must not show that.
    change({ roomName, name });
    const saved = await save((library) => [
      ...(roomId ? [] : createRoom(library, { id: bookcase.roomId, name: roomName })),
      ...(kind === 'shelves'
        ? createBookcase(library, bookcase)
        : createPileOrBox(library, { ...bookcase, kind, shelfId: newId() })),
    ]);
    if (!saved) return;
    onClose();
    onCreated(bookcase.id);
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={() => setValues({})}
      title={t(roomId ? `create.${NOUNS[kind]}` : 'create.room')}
      message={roomId ? undefined : t('create.roomMessage')}
      dirty={name !== usualName || ![...suggestions, ''].includes(roomName)}
      footer={<Button label={common('create')} loading={busy} onPress={submit} />}
    >
      {!roomId && (
        <View>
          <Field
            label={t('name.room')}
            value={roomName}
            error={values.submitted && roomProblem}
            selectTextOnFocus
            onChangeText={(text) => change({ roomName: text })}
          />
          <ChipRow bleed>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={suggestion}
                selected={suggestion === roomName}
                onPress={() => change({ roomName: suggestion })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {roomId ? (
        <Segmented
          options={BOOKCASE_KINDS.map((value) => ({ value, label: t(`kind.${NOUNS[value]}`) }))}
          value={kind}
          onChange={(value) => change({ kind: value })}
        />
      ) : null}
      <Field
        label={t(`name.${NOUNS[kind]}`)}
        value={name}
        error={values.submitted && problem}
        selectTextOnFocus
        onChangeText={(text) => change({ name: text })}
      />
      {kind === 'shelves' && (
        <Stepper
          label={t('create.shelfCount')}
          value={shelfCount}
          min={SHELF_COUNT.min}
          max={SHELF_COUNT.max}
          onChange={(count) => change({ shelfCount: count })}
        />
      )}
    </Sheet>
  );
}
