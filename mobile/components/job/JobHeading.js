import { getDocumentIcon } from '../../utils/icons.js';
import { HeadingRow } from '../common/HeadingRow.js';
import { IconTile } from '../common/IconTile.js';
import { Text } from '../common/Text.js';

/** The top row of every job card. */
export function JobHeading({ job, detail, ...props }) {
  return (
    <HeadingRow
      leading={<IconTile icon={getDocumentIcon(job.documentType)} />}
      title={job.documentType}
      {...props}
    >
      <Text variant="secondary">{detail}</Text>
    </HeadingRow>
  );
}
