import { formatCount } from '@embossa/domain/text.js';
import { formatDay } from '@embossa/domain/timeFormat.js';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { colors } from '../../styles/theme.js';
import { DEVICE_ZONE, joinDetails } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { IconButton } from '../common/IconButton.js';
import { Column, Row } from '../common/Layout.js';
import { ProgressBar } from '../common/Progress.js';
import { Stars } from '../common/Rating.js';
import { Text } from '../common/Text.js';
import { ReportSheet } from '../safety/ReportSheet.js';

export function RatingSpread({ notary: { ratingAvg, ratingCount, starCounts } }) {
  return (
    <Card title="Reviews">
      <Row gap="lg">
        <Column align="center">
          <Text variant="display">{ratingAvg.toFixed(1)}</Text>
          <Stars rating={ratingAvg} />
          <Text variant="caption">{formatCount(ratingCount, 'review')}</Text>
        </Column>
        <Column fill>
          {Object.entries(starCounts)
            .reverse()
            .map(([stars, count]) => (
              <Row key={stars} gap="sm">
                <Text variant="tag" style={styles.stars}>
                  {stars}
                </Text>
                <Column fill>
                  <ProgressBar
                    label={formatCount(Number(stars), 'star')}
                    fraction={count / ratingCount}
                    color={colors.star}
                  />
                </Column>
                <Text variant="caption" align="right" style={styles.count}>
                  {count}
                </Text>
              </Row>
            ))}
        </Column>
      </Row>
    </Card>
  );
}

export function ClientReviewCard({ review, title, canReport }) {
  const reportSheet = useDisclosure();
  return (
    <Card>
      <Row>
        <Column fill gap="xs">
          <Row gap="sm" wrap>
            <Text variant="strong">{title}</Text>
            <Stars rating={review.stars} />
          </Row>
          <Text variant="caption">
            {joinDetails(
              review.documentType,
              formatDay(review.createdAt, DEVICE_ZONE, undefined, 'MMM d, yyyy'),
            )}
          </Text>
        </Column>
        {canReport && (
          <IconButton
            icon="flag-outline"
            label="Report this review"
            isPlain
            onPress={reportSheet.open}
          />
        )}
      </Row>
      {review.comment && <Text>{review.comment}</Text>}
      {reportSheet.isOpen && (
        <ReportSheet
          target={{ targetType: 'review', targetId: review.id }}
          onClose={reportSheet.close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stars: { minWidth: 10 }, count: { minWidth: 24 } });
