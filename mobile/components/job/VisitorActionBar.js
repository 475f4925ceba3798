import { useAuth } from '../../context/AuthContext.js';
import { useOpenAfterSignIn } from '../../hooks/useOpenAfterSignIn.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Layout.js';

export function VisitorActionBar({ job }) {
  const { user } = useAuth();
  const openAfterSignIn = useOpenAfterSignIn();
  if (user)
    return (
      <Button
        label="Post your own job"
        icon="add-circle-outline"
        onPress={() => openAfterSignIn('PostJob')}
      />
    );
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Chat"
        variant="secondary"
        fill
        onPress={() => openAfterSignIn('JobDetail', { jobId: job.id })}
      />
      <Button
        label="Make offer"
        fill
        onPress={() => openAfterSignIn('MakeOffer', { jobId: job.id })}
      />
    </Row>
  );
}
