export function AcceptInviteScreen(): null {
  return null;
}
