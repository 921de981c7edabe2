export function YardsScreen(): null {
  return null;
}
