import { StyleSheet } from 'react-native';
import { useUploads } from '../../context/UploadsContext.js';
import { radii, space, tones } from '../../styles/theme.js';
import { FieldError } from '../common/Field.js';
import { IconButton } from '../common/IconButton.js';
import { Column, Row } from '../common/Layout.js';
import { ProgressBar } from '../common/Progress.js';
import { Text } from '../common/Text.js';

/** The running and failed uploads of one `scope`. */
export function UploadList({ scope }) {
  const { uploads, startUpload, cancelUpload } = useUploads();
  return uploads
    .filter((upload) => upload.scope === scope)
    .map((upload) => {
      const { id, file, progress, error } = upload;
      return (
        <Row key={id} gap="xs" style={[styles.upload, error && styles.failed]}>
          <Column fill gap="xs">
            <Text variant="label" numberOfLines={1}>
              {file.name}
            </Text>
            {error ? (
              <FieldError message={error.message} />
            ) : (
              <ProgressBar label={`Uploading ${file.name}`} fraction={progress} />
            )}
          </Column>
          {error && !error.isRefusal && (
            <IconButton
              icon="refresh"
              label="Retry upload"
              isPlain
              onPress={() => startUpload(upload)}
            />
          )}
          <IconButton
            icon="close"
            label={error ? 'Dismiss' : 'Cancel upload'}
            isPlain
            onPress={() => cancelUpload(upload)}
          />
        </Row>
      );
    });
}

const styles = StyleSheet.create({
  upload: {
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    backgroundColor: tones.primary.background,
  },
  failed: { backgroundColor: tones.danger.background },
});
