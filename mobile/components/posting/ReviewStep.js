import { DEFAULT_LANGUAGE, getDocumentCategory, MODE_LABELS } from '@embossa/domain/catalog.js';
import { formatMoneyShort, parseAmountCents } from '@embossa/domain/money.js';
import { formatCount, getFirstName } from '@embossa/domain/text.js';
import { formatWindow } from '@embossa/domain/timeFormat.js';
import { getZoneName } from '@embossa/domain/timeZones.js';
import { useWatch } from 'react-hook-form';
import { useAuth } from '../../context/AuthContext.js';
import { usePriceGuide } from '../../hooks/locations.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useNow } from '../../hooks/useNow.js';
import { getDocumentIcon, MODE_ICONS } from '../../utils/icons.js';
import { resolveFormWindow } from '../../utils/jobForm.js';
import { formatWitnessCount, joinDetails, splitAddress } from '../../utils/labels.js';
import { ListingSummary, RequirementPills } from '../browse/ListingCard.js';
import { Card, RowGroup } from '../common/Card.js';
import { Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { Notice } from '../common/Notice.js';
import { Sheet } from '../common/Sheet.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { TextField } from '../common/TextField.js';

function SummaryRow({ editLabel, onEdit, ...props }) {
  return (
    <ListRow {...props}>
      <TextButton variant="label" label="Edit" aria-label={editLabel} onPress={onEdit} />
    </ListRow>
  );
}

function ListingPreview({ values, window, onClose }) {
  const { user } = useAuth();
  const job = {
    ...values,
    ...values.location,
    ...window,
    budgetCents: parseAmountCents(values.budgetCents),
  };
  return (
    <Sheet title="What notaries will see" worksOffline onClose={onClose}>
      <Card>
        <ListingSummary job={job} />
        <Row gap="xs" wrap>
          <RequirementPills job={job} />
        </Row>
        {Boolean(values.notes) && <Text>{values.notes}</Text>}
        <Text variant="caption">Posted by {getFirstName(user.displayName)}</Text>
      </Card>
      <Notice
        icon="lock-closed-outline"
        text="The street, arrival details and documents go only to the notary you accept. Your phone number goes to nobody."
      />
    </Sheet>
  );
}

export function ReviewStep({ form: { control }, editedJob, onEditStep }) {
  const now = useNow();
  const preview = useDisclosure();
  const values = useWatch({ control });
  const { documentType, signerCount, witnessCount, language, mode, location, timing } = values;
  const { street, locality } = splitAddress(location.address);
  const { window } = resolveFormWindow(values, now, editedJob);
  const guide = usePriceGuide({
    documentType: getDocumentCategory(documentType),
    mode,
    zip: location.zip,
  });
  const budgetHint = guide?.lowCents
    ? `Similar jobs near here went for ${formatMoneyShort(guide.lowCents)} – ${formatMoneyShort(guide.highCents)}.`
    : 'Notaries name their own price, so you can leave this empty.';

  return (
    <>
      <RowGroup>
        <SummaryRow
          tile={getDocumentIcon(documentType)}
          title={documentType}
          detail={joinDetails(
            formatCount(signerCount, 'signer'),
            witnessCount && formatWitnessCount(witnessCount),
            language !== DEFAULT_LANGUAGE && language,
          )}
          editLabel="Edit document"
          onEdit={() => onEditStep('document')}
        />
        <SummaryRow
          tile={MODE_ICONS[mode]}
          title={street || locality}
          detail={joinDetails(street && locality, MODE_LABELS[mode])}
          editLabel="Edit place"
          onEdit={() => onEditStep('location')}
        />
        <SummaryRow
          tile="calendar-outline"
          title={window ? formatWindow({ ...window, ...location }, now) : 'Choose a later time'}
          detail={
            timing.preset === 'asap' ? 'As soon as possible' : getZoneName(now, location.timeZone)
          }
          editLabel="Edit time"
          onEdit={() => onEditStep('time')}
        />
      </RowGroup>
      <TextField
        control={control}
        name="budgetCents"
        type="amount"
        label="Budget"
        hint={budgetHint}
        isOptional
      />
      <TextField
        control={control}
        name="notes"
        label="Notes for notaries"
        placeholder="Number of pages, printing, anything unusual"
        isOptional
        multiline
      />
      {window && (
        <TextButton
          icon="eye-outline"
          label="See what notaries will see"
          justify="flex-start"
          onPress={preview.open}
        />
      )}
      <Notice
        tone="primary"
        icon="shield-checkmark-outline"
        text={
          editedJob
            ? 'Changing the budget, notes or arrival details keeps your offers.'
            : 'Posting is free. Your card is only asked for when you accept an offer.'
        }
      />
      {preview.isOpen && window && (
        <ListingPreview values={values} window={window} onClose={preview.close} />
      )}
    </>
  );
}
