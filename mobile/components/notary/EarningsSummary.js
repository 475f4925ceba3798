import { formatMoney, formatMoneyShort } from '@embossa/domain/money.js';
import { formatDate } from '@embossa/domain/timeFormat.js';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import { Card } from '../common/Card.js';
import { Hero } from '../common/Hero.js';
import { Column, Divider, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

const BAR_HEIGHT = { min: 4, max: 90 };

function formatBarAmount(cents) {
  const dollars = Math.round(cents / 100);
  return dollars < 1000
    ? formatMoneyShort(dollars * 100)
    : `$${Number((dollars / 1000).toPrecision(2))}k`;
}

function PeriodTotal({ label, cents }) {
  return (
    <Column fill accessible testID={label} aria-label={`${label}: ${formatMoney(cents)}`}>
      <Text variant="caption" color={colors.onDarkMuted}>
        {label}
      </Text>
      <Text variant="heading" color={colors.onDark} maxFontSizeMultiplier={1.3}>
        {formatMoney(cents)}
      </Text>
    </Column>
  );
}

export function EarningsHero({ earnings }) {
  return (
    <Hero eyebrow="This week">
      <Text variant="display" color={colors.onDark}>
        {formatMoney(earnings.weekCents)}
      </Text>
      <Divider color={colors.onDarkFaint} />
      <Row>
        <PeriodTotal label="This month" cents={earnings.monthCents} />
        <PeriodTotal label="All time" cents={earnings.allTimeCents} />
      </Row>
    </Hero>
  );
}

export function WeeklyChart({ weeks }) {
  const highestCents = Math.max(1, ...weeks.map(({ amountCents }) => amountCents));
  return (
    <Card title={`Last ${weeks.length} weeks`}>
      <View style={styles.chart}>
        {weeks.map(({ startDate, amountCents }, index) => (
          <Column
            key={startDate}
            fill
            gap="xs"
            accessible
            role="img"
            aria-label={`Week of ${formatDate(startDate, 'MMMM d')}: ${formatMoney(amountCents)}`}
          >
            <Text variant="caption" align="center" allowFontScaling={false} style={styles.label}>
              {formatBarAmount(amountCents)}
            </Text>
            <View
              style={[
                styles.bar,
                index === weeks.length - 1 && styles.currentBar,
                { height: Math.max(BAR_HEIGHT.min, (amountCents / highestCents) * BAR_HEIGHT.max) },
              ]}
            />
            <Text variant="caption" align="center" allowFontScaling={false} style={styles.label}>
              {formatDate(startDate, 'M/d')}
            </Text>
          </Column>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -space.xs },
  label: { fontSize: 11 },
  bar: { marginHorizontal: space.xs, borderRadius: space.sm, backgroundColor: colors.primarySoft },
  currentBar: { backgroundColor: colors.primary },
});
