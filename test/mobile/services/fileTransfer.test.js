import { clearCache, shareFile, uploadFile } from '@embossa/mobile/services/fileTransfer.js';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const REQUEST = {
  url: 'https://embossa.example/api/file',
  headers: { Authorization: 'Bearer token' },
};

const UPLOAD = {
  ...REQUEST,
  method: 'PUT',
  file: { uri: 'file:///a.pdf', mime: 'application/pdf' },
  fields: { name: 'José.pdf' },
};

const spyOnDownload = () =>
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => destination);

const spyOnUpload = () =>
  jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 415, body: '{"error":{"code":"wrong_file_type"}}' });

afterEach(() => jest.clearAllMocks());

test('an upload is multipart, with the token and the name', async () => {
  const upload = spyOnUpload();

  await uploadFile(UPLOAD);

  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: REQUEST.headers,
      parameters: { name: 'José.pdf' },
    }),
  );
});

test("a refused upload resolves to the server's answer", async () => {
  spyOnUpload();

  expect(await uploadFile(UPLOAD)).toEqual({
    status: 415,
    body: { error: { code: 'wrong_file_type' } },
  });
});

test('upload progress is reported as a fraction', async () => {
  const upload = spyOnUpload();
  const onProgress = jest.fn();
  await uploadFile({ ...UPLOAD, onProgress });

  upload.mock.calls[0][1].onProgress({ bytesSent: 25, totalBytes: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ['Poder José 委任状 100%.pdf', '/Downloads/Poder José 委任状 100%.pdf'],
  ['../../outside.pdf', '/Downloads/__.._outside.pdf'],
])('sharing "%s" uses the cached copy at %s', async (name, expectedPath) => {
  spyOnDownload();

  await shareFile({ ...REQUEST, name, mime: 'application/pdf' });

  expect(decodeURIComponent(shareAsync.mock.calls[0][0])).toContain(expectedPath);
});

test("clearCache removes the pickers' copies", async () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  expect(directory.exists).toBe(true);

  await clearCache();

  expect(directory.exists).toBe(false);
});
