/** What a presenter knows about a request. `viewer` is null for a guest. */
export const createView = ({ clock, config }, viewer) => ({
  viewer,
  now: clock.now(),
  publicUrl: config.publicUrl,
});

/** A list that always fits one page. */
export const presentSinglePage = (items) => ({ items, nextCursor: null });
