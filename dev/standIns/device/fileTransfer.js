import axios from 'axios';

export async function uploadFile({ url, method, headers, file, fields, onProgress, signal }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
  const { status, data } = await axios({
    url,
    method,
    headers,
    signal,
    data: form,
    validateStatus: null,
    onUploadProgress: ({ progress }) => onProgress(progress),
  });
  return { status, body: data };
}

/** Saves the file as a download, in place of the phone's share sheet. */
export async function shareFile({ url, headers, name }) {
  const { data: blob } = await axios.get(url, { headers, responseType: 'blob' });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
