import { zodResolver } from '@hookform/resolvers/zod';
import { bookFormSchema, type BookDetails, type BookFormValues } from '@rafta/logic/books';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type BookForm = UseFormReturn<BookFormValues, unknown, BookDetails>;

/** An input whose value is chosen, not typed. */
export interface PickerProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** An error's message is the code of the rule that failed; the field puts it into words. */
export function useBookForm(opened: BookFormValues): BookForm {
  return useForm({
    defaultValues: opened,
    resolver: zodResolver(bookFormSchema(opened.isbn)),
  });
}
