import { useNavigation } from '@react-navigation/native';
import { useOutbox } from '../../hooks/chat.js';
import { useUploadDocument } from '../../hooks/files.js';
import { canReviewNotary } from '../../utils/jobStatusText.js';
import { findPayableOffer } from '../../utils/paymentText.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { useFilePicker } from '../files/useFilePicker.js';
import { ChatButton } from '../job/ChatButton.js';

function PayButton({ job, offer }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Pay"
      icon="card-outline"
      fill
      needsNetwork
      disabled={!offer}
      onPress={() => navigation.navigate('Payment', { jobId: job.id, offerId: offer.id })}
    />
  );
}

function ShareFileButton({ job }) {
  const navigation = useNavigation();
  const uploadDocument = useUploadDocument(job.id);
  const { sendMessage } = useOutbox(job.id);
  const { openFilePicker, filePickerSheet } = useFilePicker((file) => {
    uploadDocument(file, (attachment) => sendMessage({ attachment }));
    navigation.navigate('Chat', { jobId: job.id }, { pop: true });
  });
  return (
    <>
      <Button
        label="Share a file"
        icon="attach"
        variant="secondary"
        fill
        needsNetwork
        onPress={openFilePicker}
      />
      {filePickerSheet}
    </>
  );
}

function EndedJobButton({ job, now }) {
  const navigation = useNavigation();
  if (canReviewNotary(job, now))
    return (
      <Button
        label="Leave a review"
        fill
        onPress={() => navigation.navigate('Review', { jobId: job.id })}
      />
    );
  return (
    <Button
      label="Post again"
      icon="repeat-outline"
      fill
      onPress={() => navigation.navigate('PostJob', { sourceJobId: job.id })}
    />
  );
}

function BarButtons({ job, now }) {
  if (job.status === 'open' || job.isPaymentDue) {
    return (
      <>
        <ChatButton job={job} disabled={job.status === 'open'} />
        <PayButton job={job} offer={findPayableOffer(job)} />
      </>
    );
  }
  if (job.endedAt) {
    return (
      <>
        {job.acceptedOfferId && <ChatButton job={job} />}
        <EndedJobButton job={job} now={now} />
      </>
    );
  }
  return (
    <>
      <ShareFileButton job={job} />
      <ChatButton job={job} variant="primary" icon="chatbubble-ellipses" />
    </>
  );
}

function describeNextPaymentStep(job) {
  if (!findPayableOffer(job)) return 'Accept an offer to pay and chat.';
  return job.payment.status === 'pending'
    ? "No payment is confirmed yet. We keep checking, and you're never charged twice."
    : 'Finish paying to book your notary and chat.';
}

export function ClientActionBar({ job, now }) {
  return (
    <>
      {job.status === 'open' && (
        <Text variant="secondary" align="center">
          {describeNextPaymentStep(job)}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        <BarButtons job={job} now={now} />
      </Row>
    </>
  );
}
