import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useAuth } from '../context/AuthContext.js';

function createDraft(storage, storageKey, restored) {
  let content = restored ?? {};
  let isDiscarded = false;
  const attemptsOfThisVisit = new Set();

  async function saveChanges(changes) {
    content = { ...content, ...changes };
    if (!isDiscarded) await storage.writeJson(storageKey, content);
  }

  /**
   * Call before each publish, since an earlier one may have succeeded unseen. Values changed within
   * one visit correct that job. Values changed on a later visit describe a new one.
   */
  async function recordAttempt(values, termsKey) {
    const attempt = JSON.stringify(values);
    const isNewJob = attemptsOfThisVisit.size === 0 && attempt !== content.lastAttempt;
    attemptsOfThisVisit.add(attempt);
    await saveChanges({
      lastAttempt: attempt,
      lastTermsKey: termsKey,
      ...(isNewJob && { idempotencyKey: randomUUID() }),
    });
    return {
      idempotencyKey: content.idempotencyKey,
      differsFromFirstAttempt: attemptsOfThisVisit.size > 1,
    };
  }

  function discard() {
    isDiscarded = true;
    return storage.removeItem(storageKey);
  }

  return { restored, saveChanges, recordAttempt, discard };
}

/** The stored draft of a job, with the idempotency key that makes its publishing safe to retry. */
export function useJobDraft(sourceJobId = 'new') {
  const { storage } = useAuth();
  const key = `draft:${sourceJobId}`;
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    storage.readJson(key).then((restored) => setDraft(createDraft(storage, key, restored)));
  }, [key, storage]);

  async function startOver() {
    await draft.discard();
    setDraft(createDraft(storage, key, null));
  }

  return { draft, startOver };
}
