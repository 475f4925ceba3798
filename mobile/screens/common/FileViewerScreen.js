import { useState } from 'react';
import { Header } from '../../components/common/Header.js';
import { IconButton } from '../../components/common/IconButton.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { Screen } from '../../components/common/Screen.js';
import { useAuth } from '../../context/AuthContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useShareFile } from '../../hooks/files.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

export function FileViewerScreen({ route: { params: file } }) {
  const { serverUrl, WebPage } = useServices();
  const { token } = useAuth();
  const isOnline = useIsOnline();
  const shareFile = useShareFile();
  // A document that is already open stays open when the connection drops.
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true);

  // Android's web view can't show a PDF itself, so the server's pdf.js page does.
  const viewerUrl = `${serverUrl}/viewer/#${new URLSearchParams({ url: file.url, mime: file.mime, token })}`;
  const shareButton = (
    <IconButton
      icon="share-outline"
      label="Share"
      disabled={!isOnline || shareFile.isPending}
      onPress={() => shareFile.mutate(file)}
    />
  );
  return (
    <Screen
      header={<Header title={file.name} right={shareButton} />}
      offlineConsequence="Files need a connection."
    >
      {hasBeenOnline ? (
        <WebPage title={file.name} url={viewerUrl} />
      ) : (
        <QueryFallback query={{ isPaused: true }} />
      )}
    </Screen>
  );
}
