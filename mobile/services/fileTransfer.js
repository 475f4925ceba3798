import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const DOWNLOADS_DIRECTORY = 'Downloads';
// The cache directories in which this app and its pickers leave copies of private files.
const PRIVATE_DIRECTORIES = [
  DOWNLOADS_DIRECTORY,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|[\]]|^\.+/g;

/** Resolves to `{ status, body }` for any HTTP response with a JSON body. */
export async function uploadFile({ url, method, headers, file, fields, onProgress, signal }) {
  const { status, body } = await new File(file.uri).upload(url, {
    httpMethod: method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mime,
    parameters: fields,
    // A background session on iOS would retry forever without reporting a lost connection.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, body: JSON.parse(body) };
}

/** Downloads `url` and opens the system's share sheet for it. */
export async function shareFile({ url, headers, name, mime }) {
  const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY);
  directory.create({ idempotent: true });
  const file = await File.downloadFileAsync(
    url,
    new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, '_')),
    { headers, idempotent: true },
  );
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** Removes every cached photo and file. */
export async function clearCache() {
  for (const name of PRIVATE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
