import { STATUS_LABELS } from '@embossa/domain/catalog.js';
import { useState } from 'react';
import { OwnJobCard } from '../../components/client/OwnJobCard.js';
import { ChipGroup } from '../../components/common/Chip.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { TabHeader } from '../../components/common/Header.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Screen, Toolbar } from '../../components/common/Screen.js';
import { useCounts } from '../../hooks/account.js';
import { useOwnJobs } from '../../hooks/jobs.js';
import { useNow } from '../../hooks/useNow.js';
import { appendCount, convertToOptions } from '../../utils/labels.js';

const EMPTY_TITLES = { all: 'No jobs yet', active: 'No active jobs', past: 'No past jobs' };

export function MyJobsScreen({ navigation }) {
  const now = useNow();
  const [scope, setScope] = useState('all');
  const list = useOwnJobs(scope);
  const { activeJobCount, pastJobCount } = useCounts();
  const scopes = convertToOptions({
    all: 'All',
    active: appendCount('Active', activeJobCount),
    past: appendCount('Past', pastJobCount),
  });
  const postJob = {
    label: 'Post a job',
    icon: 'add',
    onPress: () => navigation.navigate('PostJob'),
  };

  return (
    <Screen
      header={<TabHeader title="My Jobs" />}
      offlineConsequence="These are your jobs as last seen."
    >
      <Toolbar>
        <ChipGroup label="Show" options={scopes} value={scope} onChange={setScope} />
      </Toolbar>
      <PagedList
        key={scope}
        list={list}
        getSectionTitle={(job) => STATUS_LABELS[job.status]}
        renderItem={(job) => <OwnJobCard job={job} now={now} />}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            title={EMPTY_TITLES[scope]}
            text="Say what needs notarizing, and notaries nearby will send you offers."
            action={postJob}
          />
        }
      />
    </Screen>
  );
}
