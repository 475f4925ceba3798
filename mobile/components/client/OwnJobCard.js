import { useNavigation } from '@react-navigation/native';
import { statusTones } from '../../styles/theme.js';
import { describeJobStatus } from '../../utils/jobStatusText.js';
import { formatJobTime } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { StatusPill } from '../common/Pill.js';
import { ProgressSegments } from '../common/Progress.js';
import { Text } from '../common/Text.js';
import { JobHeading } from '../job/JobHeading.js';

const STAGES = ['open', 'scheduled', 'in_progress', 'completed'];

function listStageTones({ status, acceptedOfferId, endedAt }) {
  const stoppedIndex = acceptedOfferId ? 1 : 0;
  const currentIndex = STAGES.includes(status) ? STAGES.indexOf(status) : stoppedIndex;
  return STAGES.map((stage, index) => {
    if (index === currentIndex) return endedAt ? statusTones[status] : 'primary';
    return index < currentIndex ? 'success' : null;
  });
}

export function OwnJobCard({ job, now }) {
  const navigation = useNavigation();
  const { headline, detail, needsAction } = describeJobStatus(job, now);
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
      <JobHeading
        job={job}
        detail={formatJobTime(job, now)}
        accessory={<StatusPill status={job.status} />}
      />
      <ProgressSegments segmentTones={listStageTones(job)} />
      <Row justify="space-between">
        <Text variant="secondary">
          <Text variant="label" tone={needsAction ? 'primary' : undefined}>
            {headline}
          </Text>
          {detail ? ` · ${detail}` : ''}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Card>
  );
}
