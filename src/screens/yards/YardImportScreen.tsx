export function YardImportScreen(): null {
  return null;
}
