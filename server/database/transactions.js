const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

async function commitWork(context, work, attempt = 1) {
  const effects = [];
  try {
    const result = await context.sequelize.transaction((transaction) =>
      work({ ...context, transaction, runAfterCommit: (effect) => effects.push(effect) }),
    );
    return { result, effects };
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
 * Calls `work(tx)`, where `tx` is the context plus `transaction` and `runAfterCommit`. A deadlock
 * repeats `work`, so socket events and provider calls belong in `runAfterCommit`. Sequelize's own
 * afterCommit hook is unsuitable: it also fires when COMMIT fails.
 */
export async function runTransaction(context, work) {
  const { result, effects } = await commitWork(context, work);
  for (const effect of effects) await runEffect(context, effect);
  return result;
}
