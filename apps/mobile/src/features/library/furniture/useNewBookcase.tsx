import { useState, type ReactElement } from 'react';
import { useNavigation } from '@/lib/navigation';
import { NewBookcaseSheet } from '@/entities/shelf/NewBookcaseSheet';

/** Asks for a bookcase, in a new room unless one is given, and then opens it. */
export function useNewBookcase(roomId?: string): { open: () => void; sheet: ReactElement } {
  const navigation = useNavigation();
  const [visible, setVisible] = useState(false);
  return {
    open: () => setVisible(true),
    sheet: (
      <NewBookcaseSheet
        visible={visible}
        roomId={roomId}
        onClose={() => setVisible(false)}
        onCreated={(bookcaseId) => navigation.navigate('Bookcase', { bookcaseId })}
      />
    ),
  };
}
