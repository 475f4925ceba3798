import { isEarlyStart } from '@embossa/domain/appointments.js';
import { addMinutes } from '@embossa/domain/instants.js';
import { arrivalSchema } from '@embossa/domain/schemas/jobs.js';
import { formatDateTime, formatZonedTime } from '@embossa/domain/timeFormat.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useJobActionForm } from '../../../hooks/useJobActionForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { getPartyName } from '../../../utils/jobStatusText.js';
import { Chip } from '../../common/Chip.js';
import { FormSheet } from '../../common/ConfirmSheet.js';
import { Row } from '../../common/Layout.js';
import { Notice } from '../../common/Notice.js';

const ETA_CHOICES_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90];

export function ArrivalSheet({ job, onClose }) {
  const now = useNow();
  const form = useJobActionForm({
    job,
    action: 'announceArrival',
    schema: arrivalSchema,
    defaultValues: { etaMinutes: 20 },
    onDone: onClose,
  });
  const { field: eta } = useController({ control: form.control, name: 'etaMinutes' });
  const arrivalTime = addMinutes(now, eta.value);
  return (
    <FormSheet
      form={form}
      title="How far away are you?"
      confirmLabel={`Tell ${getPartyName(job)}`}
      onClose={onClose}
    >
      <Row gap="sm" wrap role="radiogroup" aria-label="Minutes away">
        {ETA_CHOICES_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            isSelected={minutes === eta.value}
            onPress={() => eta.onChange(minutes)}
            style={styles.choice}
          />
        ))}
      </Row>
      <Notice
        tone="primary"
        icon="car-outline"
        title={`Arriving at about ${formatZonedTime(arrivalTime, job.timeZone)}`}
        text="Only this estimate is shared, never your location."
      />
      {isEarlyStart(job, arrivalTime) && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          text={`The appointment isn't until ${formatDateTime(job.appointmentAt, job.timeZone)}.`}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  choice: { minWidth: '22%', flexGrow: 1, paddingHorizontal: 0 },
});
