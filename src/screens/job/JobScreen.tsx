export function JobScreen(): null {
  return null;
}
