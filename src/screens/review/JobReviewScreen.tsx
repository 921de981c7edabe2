export function JobReviewScreen(): null {
  return null;
}
