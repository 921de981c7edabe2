export function NeedsReviewScreen(): null {
  return null;
}
