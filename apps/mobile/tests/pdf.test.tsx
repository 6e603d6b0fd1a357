import { libraryOf } from '@rafta/logic/sync';
import { render } from '@testing-library/react-native';
import { pickFile } from '@/device/files';
import {
  eraseAccountFiles,
  accountFileUri,
  listAccountFiles,
  readAccountFile,
} from '@/device/accountFiles';
import { PdfView } from '@/device/PdfView';
import { importPdf, reconcilePdfs } from '@/features/pdf/pdfFiles';
import { setActiveLibrary } from '@/state/activeReplica';
import { useSession } from '@/state/session';
import { disk } from './doubles/disk';

const mockNative = { loads: 0, props: undefined, setPage: jest.fn() };

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@/device/files', () => ({ pickFile: jest.fn() }));
jest.mock('@/state/session', () => ({ useSession: require('zustand').create(() => ({})) }));
// Like Android, it loads the document again whenever it is given props.
jest.mock('react-native-pdf', () => (props) => {
  Object.assign(mockNative, { props, loads: mockNative.loads + 1 });
  props.ref.current = mockNative;
  return null;
});

test('the view loads once, clamps its page, and reports turns only after loading', () => {
  const [stale, onPageChange, onOpen, onError] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  const props = { uri: 'file:///a.pdf', firstPage: 88, onOpen, onError, onTap: jest.fn() };
  const { rerender } = render(<PdfView {...props} onPageChange={stale} />);
  mockNative.props.onPageChanged(1, 50);
  mockNative.props.onLoadComplete(50);
  rerender(<PdfView {...props} firstPage={49} onPageChange={onPageChange} />);
  mockNative.props.onPageChanged(49, 50);

  expect(mockNative.loads).toBe(1);
  expect(mockNative.setPage.mock.calls).toEqual([[50]]);
  expect([stale.mock.calls, onPageChange.mock.calls, onOpen.mock.calls]).toEqual([
    [],
    [[49]],
    [[50]],
  ]);

  mockNative.props.onError(new Error('Password required or incorrect password.'));
  mockNative.props.onError(new Error('Load pdf failed. path=/a.pdf'));
  expect(onError.mock.calls).toEqual([['locked'], ['damaged']]);
});

describe('a book’s file', () => {
  const [kept, deleted, unknown] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
  const bytes = Uint8Array.of(1, 2, 3);
  disk.files.set('/tmp/%100 Türkçe.pdf', bytes).set('content://docs/a%2Fb', bytes);
  useSession.setState({ user: { id: 'reader' } });
  beforeEach(() => eraseAccountFiles('reader'));

  function choose(bookId, uri = 'content://docs/a%2Fb') {
    jest.mocked(pickFile).mockResolvedValue({ uri, name: 'a.pdf', size: 3 });
    return importPdf(bookId);
  }

  test('is our own copy, which a failed replacement leaves whole', async () => {
    expect(await choose(kept)).toBe(true);
    expect(await choose(kept, 'file:///tmp/%25100%20T%C3%BCrk%C3%A7e.pdf')).toBe(true);
    expect(await choose(kept, 'file:///tmp/gone.pdf')).toBe(false);
    expect(await listAccountFiles('reader')).toEqual([`${kept}.pdf`]);
    expect(await readAccountFile('reader', `${kept}.pdf`)).toEqual(bytes);
    expect(await accountFileUri('another', `${kept}.pdf`)).toBeNull();
  });

  test('goes with a deleted book, and stays for one that is only missing', async () => {
    const library = libraryOf([
      ...[kept, deleted].map((entityId) => ({ entity: 'book', entityId, set: { title: 'Huzur' } })),
      { entity: 'book', entityId: deleted, delete: true },
    ]);
    setActiveLibrary({ library, replica: { library } });
    for (const bookId of [kept, deleted, unknown]) await choose(bookId);
    await reconcilePdfs();
    expect(await listAccountFiles('reader')).toEqual([`${kept}.pdf`, `${unknown}.pdf`]);
  });
});
