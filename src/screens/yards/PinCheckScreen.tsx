export function PinCheckScreen(): null {
  return null;
}
