import { useNavigation } from '@react-navigation/native';
import { useOwnJobs } from '../../hooks/jobs.js';
import { useNow } from '../../hooks/useNow.js';
import { colors } from '../../styles/theme.js';
import { formatJobTime } from '../../utils/labels.js';
import { Hero } from '../common/Hero.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { describeHeldPayment } from './NotaryJobCards.js';

export function NextSigningCard() {
  const navigation = useNavigation();
  const now = useNow();
  const [job] = useOwnJobs('active').items;
  if (!job) return null;

  return (
    <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <Hero>
        <Row>
          <Column fill gap="xs">
            <Text variant="eyebrow" color={colors.gold}>
              {job.status === 'in_progress' ? 'Signing now' : `Next · ${formatJobTime(job, now)}`}
            </Text>
            <Text variant="heading" color={colors.onDark} numberOfLines={2}>
              {job.documentType}{' '}
              {job.mode === 'mobile' ? `in ${job.city} ${job.zip}` : 'at your office'}
            </Text>
            <Text variant="secondary" color={colors.onDarkMuted}>
              {describeHeldPayment(job)}
            </Text>
          </Column>
          <Icon name="chevron-forward" color={colors.onDark} />
        </Row>
      </Hero>
    </Touchable>
  );
}
