import { formatDay } from '@embossa/domain/timeFormat.js';
import { useState } from 'react';
import { ChipGroup } from '../../components/common/Chip.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { TabHeader } from '../../components/common/Header.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Screen, Toolbar } from '../../components/common/Screen.js';
import { useJobActionSheets } from '../../components/job/actions/useJobActionSheets.js';
import { AgendaCard, HistoryCard, OfferedJobCard } from '../../components/notary/NotaryJobCards.js';
import { useAuth } from '../../context/AuthContext.js';
import { useCounts } from '../../hooks/account.js';
import { useOwnJobs } from '../../hooks/jobs.js';
import { useNow } from '../../hooks/useNow.js';
import { appendCount, convertToOptions } from '../../utils/labels.js';

const SCOPES = {
  active: {
    JobCard: AgendaCard,
    getSectionTitle: (job, { now }) =>
      formatDay(job.appointmentAt, job.timeZone, now, 'EEEE, MMM d'),
    emptyState: {
      icon: 'calendar-outline',
      title: 'Your agenda is clear',
      text: 'Accepted offers appear here by day.',
    },
  },
  offered: {
    JobCard: OfferedJobCard,
    getSectionTitle: (job) =>
      job.ownOffer.status === 'pending' ? 'Waiting for the client' : 'Closed',
    emptyState: {
      icon: 'pricetags-outline',
      title: 'No offers yet',
      text: 'Offers you make appear here with their outcome.',
    },
  },
  past: {
    JobCard: HistoryCard,
    getSectionTitle: (job, { timeZone }) =>
      formatDay(job.endedAt, timeZone, undefined, 'MMMM yyyy'),
    emptyState: {
      icon: 'time-outline',
      title: 'No history yet',
      text: 'Completed and cancelled jobs appear here.',
    },
  },
};

export function NotaryJobsScreen({ navigation }) {
  const now = useNow();
  const { timeZone } = useAuth().user;
  const [scope, setScope] = useState('active');
  const list = useOwnJobs(scope);
  const { activeJobCount, pendingOfferCount } = useCounts();
  const { openAction, actionSheet } = useJobActionSheets(list.items, now);
  const { JobCard, getSectionTitle, emptyState } = SCOPES[scope];
  const options = convertToOptions({
    active: appendCount('Agenda', activeJobCount),
    offered: appendCount('Offers', pendingOfferCount),
    past: 'History',
  });

  return (
    <Screen header={<TabHeader title="Jobs" />}>
      <Toolbar>
        <ChipGroup label="Show" options={options} value={scope} onChange={setScope} />
      </Toolbar>
      <PagedList
        key={scope}
        list={list}
        getSectionTitle={(job) => getSectionTitle(job, { now, timeZone })}
        renderItem={(job) => (
          <JobCard job={job} now={now} onAction={(action) => openAction(action, job.id)} />
        )}
        emptyState={
          <EmptyState
            {...emptyState}
            action={{ label: 'Find nearby jobs', onPress: () => navigation.navigate('NearbyJobs') }}
          />
        }
      />
      {actionSheet}
    </Screen>
  );
}
