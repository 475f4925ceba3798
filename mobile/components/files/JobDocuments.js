import { useAuth } from '../../context/AuthContext.js';
import { useRemoveDocument, useUploadDocument } from '../../hooks/files.js';
import { canViewerAct, getPartyName } from '../../utils/jobStatusText.js';
import { describeFile, joinDetails } from '../../utils/labels.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Text } from '../common/Text.js';
import { FileRow } from './FileRow.js';
import { UploadList } from './UploadList.js';
import { useFilePicker } from './useFilePicker.js';

export function JobDocuments({ job, now }) {
  const { user } = useAuth();
  const removal = useRemoveDocument();
  const { openFilePicker, filePickerSheet } = useFilePicker(useUploadDocument(job.id));
  const canAdd = canViewerAct(job, 'addDocument', now) && !job.isContactClosed;
  if (!canAdd && job.documents.length === 0) return null;

  return (
    <Card title="Documents" testID="Documents">
      {job.documents.map((document) => {
        const isOwn = document.uploaderId === user.id;
        return (
          <FileRow
            key={document.id}
            file={document}
            detail={joinDetails(describeFile(document), !isOwn && `From ${getPartyName(job)}`)}
            removal={isOwn ? removal : undefined}
          />
        );
      })}
      {job.documents.length === 0 && (
        <Text variant="secondary">
          Files added here open only for you and{' '}
          {job.acceptedOfferId ? getPartyName(job) : 'the notary you accept'}.
        </Text>
      )}
      <UploadList scope={job.id} />
      {canAdd && (
        <Button
          label="Add a document"
          icon="add"
          variant="soft"
          isCompact
          needsNetwork
          onPress={openFilePicker}
        />
      )}
      {filePickerSheet}
    </Card>
  );
}
