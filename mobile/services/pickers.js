import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Keeps the small print of a photographed page legible.
const IMAGE_MAX_PIXELS = 2400;
const JPEG_QUALITY = 0.75;

// Always re-encodes, because iOS hands over HEIC, which the server refuses.
async function compressImage(uri, originalName) {
  const original = await ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch((cause) => {
      throw new Error("That image couldn't be read. Choose a PDF, JPEG or PNG.", { cause });
    });
  const scale = IMAGE_MAX_PIXELS / Math.max(original.width, original.height);
  const image =
    scale < 1
      ? await ImageManipulator.manipulate(uri)
          .resize({ width: Math.round(original.width * scale) })
          .renderAsync()
      : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return {
    uri: saved.uri,
    name: `${(originalName ?? 'Photo').replace(/\.\w+$/, '')}.jpg`,
    mime: 'image/jpeg',
  };
}

const convertImageResult = ({ canceled, assets }) =>
  canceled ? null : compressImage(assets[0].uri, assets[0].fileName);

const PICKERS = {
  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new Error('Allow the camera for Embossa in Settings to take a photo.');
    return convertImageResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },
  library: async () =>
    convertImageResult(await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] })),
  async files() {
    const { canceled, assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'] });
    if (canceled) return null;
    const [{ uri, name, size, mimeType }] = assets;
    return mimeType?.startsWith('image/')
      ? compressImage(uri, name)
      : { uri, name, mime: 'application/pdf', sizeBytes: size };
  },
};

/** `source` is "camera", "library" or "files". Resolves to `{ uri, name, mime, sizeBytes? }` or null. */
export const pickFile = (source) => PICKERS[source]();
