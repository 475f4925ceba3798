export const presentNotification = ({ id, type, title, body, jobId, readAt, createdAt }) => ({
  id,
  type,
  title,
  body,
  jobId: jobId ?? null,
  isRead: Boolean(readAt),
  createdAt: createdAt.toISOString(),
});
