import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { ApiError } from '@/api/client';
import { pickPhoto } from '@/device/photos';
import { prepareCoverUndo } from '@/entities/cover/saveCover';
import {
  forgetWaitingCovers,
  loadWaitingCovers,
  queueCover,
  readWaitingCover,
  useWaitingCovers,
} from '@/entities/cover/waitingCovers';
import { readBytes } from '@/device/files';
import { listAccountFiles } from '@/device/accountFiles';
import { startRequestQueue } from '@/state/requestQueue';
import { useSession } from '@/state/session';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'denied' },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: () => jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@/state/savedSession', () => ({}));

afterEach(() => jest.useRealTimers());

it('says that the camera is denied, and still opens the gallery', async () => {
  const photo = { uri: 'file:///kapak.jpg', width: 2, height: 3 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [photo] });
  expect(await pickPhoto('camera')).toBe('denied');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(await pickPhoto('gallery')).toEqual(photo);
});

it('keeps the latest waiting cover for its own account alone', async () => {
  async function signIn(id) {
    forgetWaitingCovers();
    useSession.setState({ user: { id } as never });
    await loadWaitingCovers(id);
  }
  await signIn('ada');
  await queueCover('book', Uint8Array.of(1));
  await queueCover('book', Uint8Array.of(2));
  await signIn('can');
  expect(useWaitingCovers.getState()).toEqual({});
  await signIn('ada');
  expect([...(await readBytes(useWaitingCovers.getState().book.uri))]).toEqual([2]);
  expect(await listAccountFiles('ada')).toHaveLength(1);
});

it('takes back a cover that has not been sent, down to the one that waited before it', async () => {
  useSession.setState({ user: { id: 'ece' } as never });
  const undoFirst = await prepareCoverUndo('huzur');
  await queueCover('huzur', Uint8Array.of(1));
  const undoSecond = await prepareCoverUndo('huzur');
  await queueCover('huzur', Uint8Array.of(2));
  await undoSecond();
  expect([...(await readWaitingCover('huzur'))]).toEqual([1]);
  await undoFirst();
  expect(await listAccountFiles('ece')).toEqual([]);
});

it('rests at a rate limit after 100 of 1,500 covers, and resumes by itself', async () => {
  jest.useFakeTimers();
  const liftsAt = Date.now() + 30_000;
  const stopping = new AbortController();
  const fetched = new Set();
  const job = jest.fn(async (id) => {
    if (fetched.size === 100 && Date.now() < liftsAt)
      throw new ApiError('site_unavailable', '429', new Date(liftsAt).toISOString());
    fetched.add(id);
  });
  const add = startRequestQueue(stopping.signal, job);
  for (let book = 0; book < 1500; book++) add(String(book));

  await jest.advanceTimersByTimeAsync(29_000);
  expect(job).toHaveBeenCalledTimes(101);
  await jest.advanceTimersByTimeAsync(2000);
  stopping.abort();
  add('after signing out');
  await jest.runAllTimersAsync();
  expect(fetched.size).toBe(1500);
});
