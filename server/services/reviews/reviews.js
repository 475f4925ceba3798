import { findNewestFirst } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import { lockUser } from '../accounts/users.js';
import { applyAction, runJobAction } from '../jobs/actions.js';
import { findPublicProfile } from '../notaries/directory.js';

// Recomputed from every review, because updating a rounded average would accumulate error.
const REFRESH_RATING = `
  UPDATE notary_profiles SET ("ratingAvg", "ratingCount") =
    (SELECT round(avg(stars), 1), count(*) FROM reviews WHERE "notaryId" = $1)
  WHERE "userId" = $1`;

export const reviewJob = (context, user, jobId, { stars, comment }) =>
  runJobAction(context, user, jobId, 'review', async (tx, job) => {
    const { clock, models, sequelize, transaction } = tx;
    const notary = await lockUser(tx, job.notaryId);
    if (notary.deletedAt) throw new NotFoundError('notary');
    const review = await models.Review.create(
      { jobId, notaryId: notary.id, clientId: user.id, stars, comment, createdAt: clock.now() },
      { transaction },
    );
    await sequelize.query(REFRESH_RATING, { bind: [notary.id], transaction });
    await applyAction(tx, job, user, 'review', { changes: { isReviewed: true }, data: { stars } });
    return review;
  });

export async function listReviews(context, user, notaryId, { cursor }) {
  await findPublicProfile(context, user, notaryId);
  return findNewestFirst(context.models.Review, 'createdAt', {
    where: { notaryId },
    cursor,
    include: [
      { association: 'client', attributes: ['displayName', 'deletedAt'] },
      { association: 'job', attributes: ['documentCategory'] },
    ],
  });
}
