export function YardDetailScreen(): null {
  return null;
}
