import { invalidatesOffers, listChangedFields } from '@embossa/domain/jobEdits.js';
import { formatCount } from '@embossa/domain/text.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { DiscardGuard } from '../../components/common/DiscardGuard.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { JobWizard } from '../../components/posting/JobWizard.js';
import { useJobAction } from '../../hooks/jobs.js';
import { useJobWizard } from '../../hooks/useJobWizard.js';
import { convertJobToForm } from '../../utils/jobForm.js';

const TITLE = 'Edit job';

function EditWizard({ job }) {
  const navigation = useNavigation();
  const editJob = useJobAction('edit');
  const [unconfirmedChanges, setUnconfirmedChanges] = useState(null);
  const wizard = useJobWizard({
    initialValues: convertJobToForm(job),
    initialStep: 'review',
    editedJob: job,
    async onSubmit(input) {
      const changes = { jobId: job.id, ...input };
      if (job.offerCount > 0 && invalidatesOffers(listChangedFields(job, input)))
        setUnconfirmedChanges(changes);
      else await editJob.mutateAsync(changes);
    },
  });

  const isSaved = editJob.isSuccess;
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <JobWizard
        wizard={wizard}
        title={TITLE}
        reviewQuestion="What would you change?"
        submitLabel="Save changes"
      />
      <DiscardGuard hasChanges={wizard.form.formState.isDirty && !isSaved} />
      {unconfirmedChanges && !isSaved && (
        <ConfirmSheet
          title={`Decline ${formatCount(job.offerCount, 'offer')}?`}
          text="Offers were made for the job as it was. Changing the document, place or time declines them, and we invite those notaries to offer again."
          confirmLabel="Save and decline offers"
          cancelLabel="Keep editing"
          isDestructive
          isLoading={editJob.isPending}
          error={editJob.error}
          onConfirm={() => editJob.mutate(unconfirmedChanges)}
          onClose={() => setUnconfirmedChanges(null)}
        />
      )}
    </>
  );
}

export function EditJobScreen({ route }) {
  return (
    <JobLoader
      title={TITLE}
      jobId={route.params.jobId}
      isApplicable={(job) => job.viewerRole === 'client'}
      Content={EditWizard}
    />
  );
}
