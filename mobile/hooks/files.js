import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as filesApi from '../api/files.js';
import { useServices } from '../context/ServicesContext.js';
import { useUploads } from '../context/UploadsContext.js';
import { showErrorToast } from '../utils/toasts.js';
import { useStoreAccount } from './account.js';
import { refreshJob, refreshQueries } from './queryCache.js';

/** Returns `uploadDocument(file, onUploaded)`. The upload is listed under the job's id. */
export function useUploadDocument(jobId) {
  const { files } = useServices();
  const { startUpload } = useUploads();
  const queryClient = useQueryClient();
  return (file, onUploaded) =>
    startUpload({
      scope: jobId,
      file,
      async send(options) {
        const document = await filesApi.uploadDocument(files, jobId, options);
        onUploaded?.(document);
        await refreshJob(queryClient, jobId);
      },
    });
}

export function useUploadCredential() {
  const { files } = useServices();
  const { startUpload } = useUploads();
  const queryClient = useQueryClient();
  return (file, fields) =>
    startUpload({
      scope: 'credentials',
      file,
      fields,
      async send(options) {
        await filesApi.uploadCredential(files, options);
        await refreshQueries(queryClient, [['notaries']]);
      },
    });
}

export function useUploadPhoto() {
  const { files } = useServices();
  const { startUpload } = useUploads();
  const storeAccount = useStoreAccount();
  return (file) =>
    startUpload({
      scope: 'photo',
      file,
      send: async (options) => storeAccount(await filesApi.uploadPhoto(files, options)),
    });
}

export function useRemoveDocument() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => filesApi.removeDocument(id),
    onSuccess: (result, { jobId }) => refreshJob(queryClient, jobId),
  });
}

function useShareMutation(describeFile) {
  const { files } = useServices();
  return useMutation({
    mutationFn: (input) => filesApi.shareFile(files, describeFile(input)),
    onError: () =>
      showErrorToast({
        message: "The file couldn't be downloaded. Check your connection and try again.",
      }),
  });
}

export const useShareFile = () => useShareMutation((file) => file);

export const useShareCalendarFile = () => useShareMutation(filesApi.describeCalendarFile);

export const useShareEarningsFile = () => useShareMutation(filesApi.describeEarningsFile);
