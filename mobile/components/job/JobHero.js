import { MODE_LABELS } from '@embossa/domain/catalog.js';
import { isParty } from '@embossa/domain/lifecycle.js';
import { formatLocality } from '@embossa/domain/text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors } from '../../styles/theme.js';
import { describeJobStatus } from '../../utils/jobStatusText.js';
import { formatJobTime } from '../../utils/labels.js';
import { Hero } from '../common/Hero.js';
import { IconText } from '../common/IconText.js';
import { StatusPill } from '../common/Pill.js';
import { Text } from '../common/Text.js';

export function JobHero({ job, now }) {
  const isOwnJob = isParty(job.viewerRole);
  const { headline, detail } = isOwnJob
    ? describeJobStatus(job, now)
    : { headline: job.documentType };
  useAnnouncement(headline);
  return (
    <Hero
      eyebrow={isOwnJob ? job.documentType : `${MODE_LABELS[job.mode]} signing`}
      accessory={<StatusPill status={job.status} />}
      testID="Status"
    >
      <Text variant="title" color={colors.onDark} role="heading">
        {headline}
      </Text>
      {Boolean(detail) && (
        <Text variant="strong" color={colors.onDark}>
          {detail}
        </Text>
      )}
      <IconText icon="calendar-outline" color={colors.onDarkMuted}>
        {formatJobTime(job, now)}
      </IconText>
      <IconText icon="location-outline" color={colors.onDarkMuted}>
        {job.office?.address ?? job.address ?? formatLocality(job)}
      </IconText>
    </Hero>
  );
}
