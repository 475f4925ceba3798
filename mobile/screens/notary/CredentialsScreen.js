import { CREDENTIAL_LABELS } from '@embossa/domain/catalog.js';
import { isExpired, isExpiringSoon } from '@embossa/domain/commission.js';
import { formatDate } from '@embossa/domain/timeFormat.js';
import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { RowGroup } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Header } from '../../components/common/Header.js';
import { Notice } from '../../components/common/Notice.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Screen } from '../../components/common/Screen.js';
import { FileRow } from '../../components/files/FileRow.js';
import { UploadList } from '../../components/files/UploadList.js';
import { useFilePicker } from '../../components/files/useFilePicker.js';
import { AddCredentialSheet } from '../../components/notary/AddCredentialSheet.js';
import { useAuth } from '../../context/AuthContext.js';
import { useCredentials, useRemoveCredential } from '../../hooks/notaries.js';
import { useNow } from '../../hooks/useNow.js';

function describeExpiry({ expiry }, timeZone, now) {
  if (isExpired(expiry, timeZone, now))
    return { tone: 'danger', detail: `Expired on ${formatDate(expiry)}` };
  if (isExpiringSoon(expiry, timeZone, now))
    return { tone: 'warning', detail: `Ends soon, on ${formatDate(expiry)}` };
  return {
    tone: 'success',
    detail: expiry ? `On file until ${formatDate(expiry)}` : 'On file, with no expiry',
  };
}

export function CredentialsScreen() {
  const now = useNow();
  const { timeZone } = useAuth().user;
  const list = useCredentials();
  const removal = useRemoveCredential();
  const [pickedFile, setPickedFile] = useState(null);
  const { openFilePicker, filePickerSheet } = useFilePicker(setPickedFile);

  const renderCredential = (credential) => (
    <RowGroup>
      <FileRow
        file={credential}
        title={CREDENTIAL_LABELS[credential.kind]}
        removal={removal}
        {...describeExpiry(credential, timeZone, now)}
      />
    </RowGroup>
  );
  const footer = (
    <>
      <UploadList scope="credentials" />
      <Button label="Add a document" icon="add" needsNetwork onPress={openFilePicker} />
    </>
  );
  return (
    <Screen
      header={<Header title="Credential documents" />}
      footer={footer}
      offlineConsequence="Uploads need a connection."
    >
      <PagedList
        list={list}
        header={
          <Notice
            icon="lock-closed-outline"
            text="Only you can open these files. Clients just see that each is on file, until it expires."
          />
        }
        renderItem={renderCredential}
        emptyState={
          <EmptyState
            icon="folder-open-outline"
            title="Nothing on file yet"
            text="Add your certificate, E&O insurance and bond to show them on your profile."
          />
        }
      />
      {filePickerSheet}
      {pickedFile && <AddCredentialSheet file={pickedFile} onClose={() => setPickedFile(null)} />}
    </Screen>
  );
}
