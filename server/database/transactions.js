const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

async function runWork(context, transaction, work) {
  const events = [];
  const effects = [];
  const result = await work({
    ...context,
    transaction,
    emitEvent: (event) => events.push(event),
    runAfterCommit: (effect) => effects.push(effect),
  });
  await context.realtime.publishEvents(events, transaction);
  return { result, effects };
}

async function commitWork(context, work, attempt = 1) {
  try {
    return await context.sequelize.transaction((transaction) =>
      runWork(context, transaction, work),
    );
  } catch (error) {
    if (error.parent?.code !== DEADLOCK_DETECTED || attempt === MAX_ATTEMPTS) throw error;
    return commitWork(context, work, attempt + 1);
  }
}

// The work has committed, so a failed effect must neither report it as failed nor skip the next
// effect. A sweep or a queued task repeats each effect that must not be lost.
async function runEffect(context, effect) {
  try {
    await effect(context);
  } catch (error) {
    context.logger.error({ err: error }, 'after-commit effect failed');
  }
}

/**
 * Calls `work(tx)`, where `tx` is the context plus `transaction`, `emitEvent` and `runAfterCommit`.
 * Socket events are delivered if and only if the transaction commits. A deadlock repeats `work`, so
 * provider calls belong in `runAfterCommit`. Sequelize's own afterCommit hook is unsuitable: it also
 * fires when COMMIT fails.
 */
export async function runTransaction(context, work) {
  const { result, effects } = await commitWork(context, work);
  for (const effect of effects) await runEffect(context, effect);
  return result;
}
