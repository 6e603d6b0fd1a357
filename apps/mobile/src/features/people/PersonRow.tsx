import type { Person } from '@rafta/types';
import type { ComponentProps, ReactElement } from 'react';
import { Avatar } from '@/components/display/Avatar';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { useNavigation } from '@/lib/navigation';

interface Props extends Pick<ComponentProps<typeof ContainerRow>, 'meta' | 'trailing'> {
  person: Person;
}

/** Opens the reader's profile, where they can be followed, reported or blocked. */
export function PersonRow({ person, ...row }: Props): ReactElement {
  const { push } = useNavigation();
  return (
    <ContainerRow
      title={person.nickname}
      leading={<Avatar seed={person.id} />}
      onPress={() => push('Reader', { readerId: person.id })}
      {...row}
    />
  );
}
