import { getDocumentIcon } from '../../utils/icons.js';
import { IconTile } from '../common/IconTile.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

/** The top row of every job card. */
export function JobHeading({ job, detail, leading, accessory }) {
  return (
    <Row>
      {leading ?? <IconTile icon={getDocumentIcon(job.documentType)} />}
      <Column fill>
        <Text variant="heading" numberOfLines={2}>
          {job.documentType}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
      {accessory}
    </Row>
  );
}
