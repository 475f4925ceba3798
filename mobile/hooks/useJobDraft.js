import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useAuth } from '../context/AuthContext.js';

function createDraft(storage, key, restored) {
  let content = restored ?? { idempotencyKey: randomUUID() };
  let isDiscarded = false;

  async function saveChanges(changes) {
    content = { ...content, ...changes };
    if (!isDiscarded) await storage.writeJson(key, content);
  }

  return {
    restored,
    idempotencyKey: content.idempotencyKey,
    saveChanges,
    /** Records a publish attempt. Resolves to true if an earlier one had other values. */
    async recordAttempt(values) {
      await saveChanges({
        attempts: [...new Set([...(content.attempts ?? []), JSON.stringify(values)])],
      });
      return content.attempts.length > 1;
    },
    discard() {
      isDiscarded = true;
      return storage.removeItem(key);
    },
  };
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
