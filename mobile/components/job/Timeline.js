import { formatDay, formatTime } from '@embossa/domain/timeFormat.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../styles/theme.js';
import { buildTimeline } from '../../utils/timeline.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';

const MARKERS = {
  done: { label: 'Done', icon: 'checkmark' },
  setback: { label: 'Problem', icon: 'close' },
  current: { label: 'Now' },
  upcoming: { label: 'Still to come' },
};

function TimelineStep({ step, isLast, timeZone, now }) {
  const { state, title, detail, note, createdAt } = step;
  const { label, icon } = MARKERS[state];
  return (
    <Row role="listitem" align="stretch">
      <Column align="center">
        <View accessible role="img" aria-label={label} style={[styles.marker, styles[state]]}>
          {icon && <Icon name={icon} size={15} color={colors.onDark} />}
        </View>
        {!isLast && <View style={[styles.connector, icon && styles.done]} />}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <Text variant="strong" color={state === 'upcoming' ? colors.muted : colors.text}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
        {note && <Text variant="secondary">“{note}”</Text>}
      </Column>
      {createdAt && (
        <Column align="flex-end" style={[styles.time, !isLast && styles.spaced]}>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {formatTime(createdAt, timeZone)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {formatDay(createdAt, timeZone, now, 'MMM d')}
          </Text>
        </Column>
      )}
    </Row>
  );
}

export function Timeline({ job, now }) {
  const steps = buildTimeline(job, now);
  return (
    <Card>
      <View role="list" aria-label="Timeline">
        {steps.map((step) => (
          <TimelineStep
            key={step.id}
            step={step}
            isLast={step === steps.at(-1)}
            timeZone={job.timeZone}
            now={now}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: tones.success.text },
  setback: { backgroundColor: tones.danger.text },
  current: {
    borderWidth: 7,
    borderColor: colors.primary,
    boxShadow: `0 0 0 4px ${tones.primary.background}`,
  },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 14 },
  time: { paddingTop: 2, gap: 2 },
});
