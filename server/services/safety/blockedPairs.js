export async function isBlockedPair({ models, transaction }, userId, otherId) {
  const pair = [userId, otherId];
  return (
    (await models.Block.count({ where: { blockerId: pair, blockedId: pair }, transaction })) > 0
  );
}
