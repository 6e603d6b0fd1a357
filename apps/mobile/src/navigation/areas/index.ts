import { accountScreens } from './account';
import { addScreens } from './add';
import { collectionScreens } from './collection';
import { librarianScreens } from './librarian';
import { libraryScreens } from './library';
import { arrangingScreens } from './arranging';
import { pdfScreens } from './pdf';
import { peopleScreens } from './people';
import { readingScreens } from './reading';
import { roomScreens } from './room';
import { transferScreens } from './transfer';
import { trashScreens } from './trash';
import { writingScreens } from './writing';

/** The screens that a signed-in reader opens above the tabs. */
export const readerScreens = {
  ...accountScreens,
  ...addScreens,
  ...collectionScreens,
  ...librarianScreens,
  ...libraryScreens,
  ...arrangingScreens,
  ...pdfScreens,
  ...peopleScreens,
  ...readingScreens,
  ...roomScreens,
  ...transferScreens,
  ...trashScreens,
  ...writingScreens,
};
