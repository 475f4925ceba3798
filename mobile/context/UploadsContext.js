import { FILE_MAX_BYTES } from '@embossa/domain/limits.js';
import { FILE_TOO_LARGE_MESSAGE } from '@embossa/domain/schemas/files.js';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useState } from 'react';
import { RequestError } from '../api/client.js';

const UploadsContext = createContext(null);

/** Running and failed uploads. They are held here so that they outlive the screen that began them. */
export const useUploads = () => use(UploadsContext);

export function UploadsProvider({ children }) {
  const [uploads, setUploads] = useState([]);
  const removeUpload = (id) =>
    setUploads((current) => current.filter((upload) => upload.id !== id));
  const updateUpload = (id, changes) =>
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );

  /**
   * Runs `send(options)` for `file`, listed under `scope`. Passing a failed upload again retries it
   * with the same `id`, so the server stores it once.
   */
  async function startUpload({ id = randomUUID(), scope, file, fields, send }) {
    const controller = new AbortController();
    removeUpload(id);
    setUploads((current) => [
      ...current,
      { id, scope, file, fields, send, controller, progress: 0 },
    ]);
    try {
      if (file.sizeBytes > FILE_MAX_BYTES)
        throw new RequestError(413, { error: { message: FILE_TOO_LARGE_MESSAGE } });
      await send({
        file,
        fields: { ...fields, id, name: file.name },
        signal: controller.signal,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { error });
    }
  }

  function cancelUpload({ id, controller }) {
    removeUpload(id);
    controller.abort();
  }

  return <UploadsContext value={{ uploads, startUpload, cancelUpload }}>{children}</UploadsContext>;
}
