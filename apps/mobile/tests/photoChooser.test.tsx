import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Button } from '@/components/controls/Button';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Phone } from './components/Phone';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'denied' },
}));
jest.useFakeTimers();
jest.setTimeout(60_000);

const onPhoto = jest.fn();
const onType = jest.fn();

function ShelfCamera() {
  const alternatives = [{ label: 'Type it', onPress: onType }];
  const chooser = usePhotoChooser({ title: 'Shelf photo', onPhoto, alternatives });
  return (
    <>
      <Button label="Take a photo" onPress={() => chooser.pick('camera')} />
      {chooser.sheet}
    </>
  );
}

async function press(...names: string[]) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

test('a denied camera offers the gallery, typing and Settings', async () => {
  const photo = { uri: 'file:///raf.jpg', width: 3, height: 2 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [photo] });
  render(<ShelfCamera />, { wrapper: Phone });

  await press('Take a photo');
  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeTruthy();
  await press('Choose from photos');
  expect(onPhoto.mock.calls).toEqual([[photo]]);

  await press('Take a photo', 'Type it');
  expect(onType).toHaveBeenCalledTimes(1);
  await press('Take a photo', 'Allow the camera in Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});
