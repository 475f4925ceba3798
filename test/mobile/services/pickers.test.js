import { pickFile } from '@embossa/mobile/services/pickers.js';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

function mockPickedImage(size) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/out.jpg' });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...size, saveAsync }),
  };
  ImageManipulator.manipulate = () => context;
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///in.heic', fileName: 'IMG_0042.HEIC' }],
  });
  return { saveAsync, resize: context.resize };
}

test('a HEIC photo is re-encoded as JPEG', async () => {
  const { saveAsync } = mockPickedImage({ width: 800, height: 600 });

  const file = await pickFile('library');

  expect(file).toEqual({ uri: 'file:///cache/out.jpg', name: 'IMG_0042.jpg', mime: 'image/jpeg' });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
});

test('a tall photo is scaled so that its longer side is 2400 pixels', async () => {
  const { resize } = mockPickedImage({ width: 3024, height: 4032 });

  await pickFile('library');

  expect(resize).toHaveBeenCalledWith({ width: 1800 });
});

test('a PDF keeps its name and content', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [
      { uri: 'file:///a.pdf', name: 'Poder José.pdf', size: 9, mimeType: 'application/pdf' },
    ],
  });

  expect(await pickFile('files')).toEqual({
    uri: 'file:///a.pdf',
    name: 'Poder José.pdf',
    mime: 'application/pdf',
    sizeBytes: 9,
  });
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile('files')).toBeNull();
});

test('a denied camera says where to allow it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickFile('camera')).rejects.toThrow('Allow the camera for Embossa in Settings');
});
