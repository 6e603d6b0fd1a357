import { newId } from '@rafta/logic/ids';
import { createBookcase, createRoom, SHELF_COUNT } from '@rafta/logic/shelving';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Field } from '@/components/forms/Field';
import { Sheet } from '@/components/sheets/Sheet';
import { Stepper } from '@/components/controls/Stepper';
import { useBusy } from '@/components/controls/useBusy';
import { useCount, useRows } from '@/state/records';
import { save } from '@/state/save';
import { nameProblem } from './nameProblem';

const SUGGESTED_ROOMS = ['living', 'study', 'bedroom', 'hall'] as const;

interface Props {
  visible: boolean;
  /** Without one, a new room is made around the bookcase. */
  roomId?: string;
  onClose: () => void;
  onCreated: (bookcaseId: string) => void;
}

interface FormValues {
  roomName?: string;
  name?: string;
  shelfCount?: number;
  submitted?: true;
}

/** Every field comes filled in, so one tap is enough. */
export function NewBookcaseSheet({ visible, roomId, onClose, onCreated }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const { t: common } = useTranslation('common');
  const rooms = useRows('room');
  const suggestions = SUGGESTED_ROOMS.map((key) => t(`create.${key}`)).filter(
    (suggestion) => !rooms.some((room) => room.name === suggestion),
  );
  const usualName = t('create.bookcaseName', { number: useCount('bookcase', roomId ?? null) + 1 });

  const [values, setValues] = useState<FormValues>({});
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
      ...createBookcase(library, bookcase),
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
      title={t(roomId ? 'create.bookcase' : 'create.room')}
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
      <Field
        label={t('name.bookcase')}
        value={name}
        error={values.submitted && problem}
        selectTextOnFocus
        onChangeText={(text) => change({ name: text })}
      />
      <Stepper
        label={t('create.shelfCount')}
        value={shelfCount}
        min={SHELF_COUNT.min}
        max={SHELF_COUNT.max}
        onChange={(count) => change({ shelfCount: count })}
      />
    </Sheet>
  );
}
