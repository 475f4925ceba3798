import { buildTermsKey } from '@embossa/domain/jobEdits.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FallbackScreen } from '../../components/common/QueryFallback.js';
import { JobWizard } from '../../components/posting/JobWizard.js';
import { RestoredDraftNotice } from '../../components/posting/RestoredDraftNotice.js';
import { DeletionPendingScreen } from '../../components/profile/DeletionPendingScreen.js';
import { useAuth } from '../../context/AuthContext.js';
import { useShowSuccess } from '../../context/SuccessContext.js';
import { useJob, usePublishJob } from '../../hooks/jobs.js';
import { useRegisterPush } from '../../hooks/push.js';
import { useJobDraft } from '../../hooks/useJobDraft.js';
import { useJobWizard } from '../../hooks/useJobWizard.js';
import { convertJobToForm, EMPTY_JOB_FORM, EMPTY_TIMING } from '../../utils/jobForm.js';

const TITLE = 'Post a job';

const getStartingPoint = (sourceJob) =>
  sourceJob
    ? { step: 'time', values: { ...convertJobToForm(sourceJob), timing: EMPTY_TIMING } }
    : { step: 'document', values: EMPTY_JOB_FORM };

function DraftWizard({ draft, sourceJob, onStartOver }) {
  const navigation = useNavigation();
  const publishJob = usePublishJob();
  const registerPush = useRegisterPush();
  const showSuccess = useShowSuccess();
  const initial = draft.restored ?? getStartingPoint(sourceJob);

  const wizard = useJobWizard({
    initialValues: initial.values,
    initialStep: initial.step,
    async onSubmit(input, { location, ...enteredValues }) {
      const attempt = await draft.recordAttempt(
        enteredValues,
        buildTermsKey({ ...location, ...input }),
      );
      const job = await publishJob.mutateAsync({ input, ...attempt });
      await draft.discard();
      // The user may have closed the form while the request was running.
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', { screen: 'MyJobs' });
        navigation.navigate('JobDetail', { jobId: job.id });
      }
      showSuccess({ title: 'Your job is live', text: "We're telling notaries nearby." });
      registerPush();
    },
  });

  const { form, step } = wizard;
  useEffect(() => {
    const saveDraft = () =>
      form.getValues('documentType') && draft.saveChanges({ step, values: form.getValues() });
    if (step !== initial.step || draft.restored) saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [draft, form, initial.step, step]);

  return (
    <JobWizard
      wizard={wizard}
      title={TITLE}
      reviewQuestion="Ready to publish?"
      submitLabel="Publish"
      offlineConsequence="Your draft is saved. Finding an address and publishing need a connection."
    >
      {draft.restored?.step === step && !publishJob.isPending && !publishJob.isSuccess && (
        <RestoredDraftNotice lastTermsKey={draft.restored.lastTermsKey} onStartOver={onStartOver} />
      )}
    </JobWizard>
  );
}

/** With `sourceJobId` it is "Post again": everything but the time is copied from that job. */
export function PostJobScreen({ route }) {
  const sourceJobId = route.params?.sourceJobId;
  const { job: sourceJob, query } = useJob(sourceJobId);
  const { draft, startOver } = useJobDraft(sourceJobId);
  const { user } = useAuth();
  if (user.deletionRequestedAt) return <DeletionPendingScreen screenTitle={TITLE} />;
  if (!draft || (sourceJobId && !sourceJob)) return <FallbackScreen title={TITLE} query={query} />;
  return (
    <DraftWizard
      key={draft.restored ? 'restored' : 'new'}
      draft={draft}
      sourceJob={sourceJob}
      onStartOver={startOver}
    />
  );
}
