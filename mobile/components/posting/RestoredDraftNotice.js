import { buildTermsKey } from '@embossa/domain/jobEdits.js';
import { useEffect, useEffectEvent } from 'react';
import { useAllActiveJobs } from '../../hooks/jobs.js';
import { showToast } from '../../utils/toasts.js';
import { IconText } from '../common/IconText.js';
import { Row } from '../common/Layout.js';
import { TextButton } from '../common/TextButton.js';

/** Offers to start over, and does so itself if the draft's last publish attempt had succeeded. */
export function RestoredDraftNotice({ lastTermsKey, onStartOver }) {
  const isPublished = useAllActiveJobs().some((job) => buildTermsKey(job) === lastTermsKey);
  const discardPublishedDraft = useEffectEvent(() => {
    showToast({ title: 'Your last job was published', text: "You'll find it in My Jobs." });
    onStartOver();
  });
  useEffect(() => {
    if (isPublished) discardPublishedDraft();
  }, [isPublished]);

  return (
    <Row justify="space-between">
      <IconText icon="bookmark-outline" fill>
        This is your saved draft.
      </IconText>
      <TextButton variant="label" label="Start over" onPress={onStartOver} />
    </Row>
  );
}
