import { formatCount } from '@embossa/domain/text.js';
import { StyleSheet, View } from 'react-native';
import { StarRatingDisplay } from 'react-native-star-rating-widget';
import { colors } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** "★ 4.9 (128) · detail", or "New" for a notary with no reviews. */
export function RatingSummary({ notary: { ratingAvg, ratingCount }, detail, color }) {
  return (
    <Row gap="xs">
      <Icon name="star" size={13} color={colors.star} />
      <Text variant="secondary" color={color}>
        <Text variant="label" color={color}>
          {ratingCount ? ratingAvg.toFixed(1) : 'New'}
        </Text>
        {ratingCount ? ` (${ratingCount})` : ''}
        {detail ? ` · ${detail}` : ''}
      </Text>
    </Row>
  );
}

export function Stars({ rating }) {
  return (
    <View accessible role="img" aria-label={formatCount(rating, 'star')}>
      <View aria-hidden>
        <StarRatingDisplay
          rating={Math.round(rating * 2) / 2}
          starSize={16}
          color={colors.star}
          starStyle={styles.star}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ star: { marginHorizontal: 0 } });
