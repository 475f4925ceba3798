import { useAuth } from '../../context/AuthContext.js';
import { useJob } from '../../hooks/jobs.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenAfterSignIn } from '../../hooks/useOpenAfterSignIn.js';
import { FallbackScreen } from '../common/QueryFallback.js';

const UNAVAILABLE_QUERY = { error: { status: 404, message: "This isn't available for this job." } };

/**
 * Renders `<Content job now />` once the job has loaded. `isApplicable(job)` guards against a link
 * to a screen that this viewer doesn't have on this job.
 */
export function JobLoader({ title, jobId, isApplicable, Content, ...contentProps }) {
  const now = useNow();
  const { user } = useAuth();
  const { job, query } = useJob(jobId);
  const openAfterSignIn = useOpenAfterSignIn();
  const signIn = { label: 'Sign in', onPress: () => openAfterSignIn('JobDetail', { jobId }) };

  if (!job)
    return (
      <FallbackScreen title={title} query={query} notFoundAction={user ? undefined : signIn} />
    );
  if (isApplicable && !isApplicable(job))
    return <FallbackScreen title={title} query={query.isFetching ? query : UNAVAILABLE_QUERY} />;
  return <Content job={job} now={now} {...contentProps} />;
}
