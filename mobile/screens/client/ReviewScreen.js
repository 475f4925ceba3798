import { REVIEW_MAX_LENGTH } from '@embossa/domain/limits.js';
import { reviewSchema } from '@embossa/domain/schemas/jobs.js';
import { StarInput } from '../../components/client/StarInput.js';
import { Avatar } from '../../components/common/Avatar.js';
import { Card } from '../../components/common/Card.js';
import { FormScreen } from '../../components/common/FormScreen.js';
import { Column } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { TextField } from '../../components/common/TextField.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { useReviewJob } from '../../hooks/jobs.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { getPartyName } from '../../utils/jobStatusText.js';
import { formatJobTime, joinDetails } from '../../utils/labels.js';
import { showToast } from '../../utils/toasts.js';

function ReviewForm({ job, now }) {
  const reviewJob = useReviewJob(job.id);
  const form = useValidatedForm({
    schema: reviewSchema,
    defaultValues: { stars: 0, comment: '' },
    async onSubmit(review) {
      await reviewJob.mutateAsync(review);
      showToast({ title: 'Thank you for your review', icon: 'star' });
    },
  });

  return (
    <FormScreen title="Review" form={form} submitLabel="Send review" isSaved={job.isReviewed}>
      <Card>
        <Column gap="sm" align="center">
          <Avatar person={job.notary} size={84} />
          <Text variant="title" role="heading" align="center">
            How was {getPartyName(job)}?
          </Text>
          <Text variant="secondary" align="center">
            {joinDetails(job.documentType, formatJobTime(job, now))}
          </Text>
        </Column>
        <StarInput control={form.control} name="stars" />
      </Card>
      <TextField
        control={form.control}
        name="comment"
        label="Comment"
        placeholder="What should others know?"
        hint="Shown on the notary's profile with your first name."
        limit={REVIEW_MAX_LENGTH}
        isOptional
        multiline
      />
    </FormScreen>
  );
}

export function ReviewScreen({ route }) {
  return (
    <JobLoader
      title="Review"
      jobId={route.params.jobId}
      isApplicable={(job) => job.status === 'completed'}
      Content={ReviewForm}
    />
  );
}
