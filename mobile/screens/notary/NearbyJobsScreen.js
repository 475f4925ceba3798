import { useState } from 'react';
import { ListingCard } from '../../components/browse/ListingCard.js';
import { Chip } from '../../components/common/Chip.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { TabHeader } from '../../components/common/Header.js';
import { IconText } from '../../components/common/IconText.js';
import { Row } from '../../components/common/Layout.js';
import { PagedList } from '../../components/common/PagedList.js';
import { Screen } from '../../components/common/Screen.js';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { SelectSheet } from '../../components/common/SelectSheet.js';
import { Text } from '../../components/common/Text.js';
import { CommissionNotice } from '../../components/notary/ExpiryNotices.js';
import { NextSigningCard } from '../../components/notary/NextSigningCard.js';
import { useAuth } from '../../context/AuthContext.js';
import { useNearbyJobs } from '../../hooks/jobs.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useNotaryOrigin } from '../../hooks/useNotaryOrigin.js';
import { convertToOptions, listDocumentOptions } from '../../utils/labels.js';

const ALL_DOCUMENTS = 'All documents';
const DOCUMENT_OPTIONS = listDocumentOptions(ALL_DOCUMENTS);
const SOURCE_OPTIONS = convertToOptions({ device: 'My location', base: 'Base ZIP' });

export function NearbyJobsScreen({ navigation }) {
  const { baseZip, serviceRadiusMiles: radiusMiles } = useAuth().user;
  const { origin, source, selectSource } = useNotaryOrigin();
  const [documentType, setDocumentType] = useState(null);
  const documentSheet = useDisclosure();
  const list = useNearbyJobs(origin, { radiusMiles, documentType });
  const widerSearch = documentType
    ? { label: 'Show all documents', onPress: () => setDocumentType(null) }
    : { label: 'Widen your service area', onPress: () => navigation.navigate('ServiceArea') };

  const header = (
    <>
      <CommissionNotice />
      <NextSigningCard />
      <SegmentedControl
        label="Search from"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={selectSource}
      />
      <Row>
        <IconText icon="locate-outline" fill>
          Within <Text variant="label">{radiusMiles} mi</Text> of{' '}
          {source === 'device' ? 'you' : baseZip}
        </IconText>
        <Chip
          label={documentType ?? ALL_DOCUMENTS}
          trailingIcon="chevron-down"
          onPress={documentSheet.open}
        />
      </Row>
    </>
  );
  return (
    <Screen
      header={<TabHeader title="Nearby Jobs" />}
      offlineConsequence="Offers need a connection."
    >
      <PagedList
        list={list}
        header={header}
        renderItem={(job) => <ListingCard job={job} origin={origin} />}
        emptyState={
          <EmptyState
            icon="navigate-outline"
            title="No listings nearby yet."
            text="New jobs appear here as soon as they are posted."
            action={widerSearch}
          />
        }
      />
      {documentSheet.isOpen && (
        <SelectSheet
          title="Document type"
          options={DOCUMENT_OPTIONS}
          value={documentType}
          onChange={setDocumentType}
          onClose={documentSheet.close}
        />
      )}
    </Screen>
  );
}
