export function YardFormScreen(): null {
  return null;
}
