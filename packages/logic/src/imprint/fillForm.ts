import { isEqual } from 'es-toolkit';
import { bookFormValues, isEmptyValue, type BookFormValues } from '../books';
import { IMPRINT_FIELDS, SURE, type Finding, type Imprint, type ImprintField } from './findings';

/** What pages have put into a form's inputs. */
export type Filled = { [Field in ImprintField]?: Finding<BookFormValues[Field]> };

export function asInputs(imprint: Imprint): Filled {
  return Object.fromEntries(
    IMPRINT_FIELDS.flatMap((field) => {
      const read = imprint[field];
      return read
        ? [[field, { ...read, value: bookFormValues({ [field]: read.value })[field] }]]
        : [];
    }),
  );
}

/** The fields that still hold what a page put there. */
export const untouchedFields = (
  inputs: Partial<Record<ImprintField, unknown>>,
  filled: Filled,
): ImprintField[] => IMPRINT_FIELDS.filter((field) => isEqual(inputs[field], filled[field]?.value));

/** What a page adds to a form. It may improve on an earlier page, but never replaces the reader's own. */
export function inputsToFill(inputs: BookFormValues, earlier: Filled, imprint: Imprint): Filled {
  const offered = asInputs(imprint);
  const untouched = untouchedFields(inputs, earlier);
  for (const field of IMPRINT_FIELDS) {
    const [before = SURE, now = 0] = [earlier[field]?.certainty, offered[field]?.certainty];
    const improves = untouched.includes(field) && (now > before || now === SURE);
    if (!isEmptyValue(inputs[field]) && !improves) delete offered[field];
  }
  return offered;
}

/** The inputs that the reader should check. */
export function doubtfulInputs(filled: Filled): Partial<BookFormValues> {
  return Object.fromEntries(
    Object.entries(filled).flatMap(([field, { value, certainty }]) =>
      certainty < SURE ? [[field, value]] : [],
    ),
  );
}
