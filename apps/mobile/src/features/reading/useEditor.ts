import { useState } from 'react';

export interface EditorProps {
  visible: boolean;
  onClose: () => void;
}

interface Editor<Subject> {
  /** What is being edited. It stays while the sheet slides away. */
  subject: Subject | undefined;
  /** The sheet's key, so that each opening starts with a fresh form. */
  opening: number;
  sheet: EditorProps;
  open: (subject: Subject) => void;
}

export function useEditor<Subject>(): Editor<Subject> {
  const [{ subject, opening }, setOpened] = useState<{ subject?: Subject; opening: number }>({
    opening: 0,
  });
  const [visible, setVisible] = useState(false);
  return {
    subject,
    opening,
    sheet: { visible, onClose: () => setVisible(false) },
    open: (next) => {
      setOpened((last) => ({ subject: next, opening: last.opening + 1 }));
      setVisible(true);
    },
  };
}
