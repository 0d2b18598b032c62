export const timeReviewRoutes = {};
