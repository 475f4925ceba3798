import { BROWSE_RADII_MILES, SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { useState } from 'react';
import { ListingCard } from '../../components/browse/ListingCard.js';
import { NotaryCard } from '../../components/browse/NotaryCard.js';
import { SearchAreaBar } from '../../components/browse/SearchAreaBar.js';
import { ChipGroup } from '../../components/common/Chip.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { TabHeader } from '../../components/common/Header.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Screen, Toolbar } from '../../components/common/Screen.js';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { useOpenJobs } from '../../hooks/jobs.js';
import { useNotaries } from '../../hooks/notaries.js';
import { convertToOptions, listDocumentOptions } from '../../utils/labels.js';

const LISTING_TYPES = convertToOptions({ jobs: 'Jobs', notaries: 'Notaries' });
const DOCUMENT_OPTIONS = listDocumentOptions('All');

function JobResults({ filters, origin, emptyState }) {
  return (
    <PagedList
      list={useOpenJobs(filters)}
      emptyState={emptyState}
      renderItem={(job) => <ListingCard job={job} origin={origin} />}
    />
  );
}

function NotaryResults({ filters, origin, emptyState }) {
  return (
    <PagedList
      list={useNotaries(filters)}
      emptyState={emptyState}
      renderItem={(notary) => <NotaryCard notary={notary} origin={origin} />}
    />
  );
}

export function BrowseScreen() {
  const [listingType, setListingType] = useState('jobs');
  const [origin, setOrigin] = useState(null);
  const [radiusMiles, setRadiusMiles] = useState(SERVICE_RADIUS_MILES.initial);
  const [documentType, setDocumentType] = useState(null);
  const showsJobs = listingType === 'jobs';
  const Results = showsJobs ? JobResults : NotaryResults;
  const filters = {
    ...(origin && { lat: origin.lat, lng: origin.lng, radiusMiles }),
    ...(showsJobs && { documentType }),
  };

  function findWiderSearch() {
    const widerRadius = origin && BROWSE_RADII_MILES.find((miles) => miles > radiusMiles);
    if (widerRadius)
      return {
        label: `Search within ${widerRadius} miles`,
        onPress: () => setRadiusMiles(widerRadius),
      };
    if (filters.documentType)
      return { label: 'Show all documents', onPress: () => setDocumentType(null) };
    return origin && { label: 'Search everywhere', onPress: () => setOrigin(null) };
  }

  const action = findWiderSearch();
  return (
    <Screen header={<TabHeader title="Browse" />}>
      <Toolbar>
        <SearchAreaBar
          origin={origin}
          radiusMiles={radiusMiles}
          onOriginChange={setOrigin}
          onRadiusChange={setRadiusMiles}
        />
        <SegmentedControl
          label="Listings"
          options={LISTING_TYPES}
          value={listingType}
          onChange={setListingType}
        />
        {showsJobs && (
          <ChipGroup
            label="Document type"
            options={DOCUMENT_OPTIONS}
            value={documentType}
            onChange={setDocumentType}
          />
        )}
      </Toolbar>
      <Results
        key={JSON.stringify(filters)}
        filters={filters}
        origin={origin}
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No listings nearby yet."
            text={
              action ? 'A wider search may find some.' : 'New ones appear here as they are posted.'
            }
            action={action}
          />
        }
      />
    </Screen>
  );
}
