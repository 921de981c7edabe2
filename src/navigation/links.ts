type AppLink = { screen: 'AcceptInvite' | 'ResetPassword'; token: string };

const LINK_PATTERN = /\/(invite|reset)\/([\w-]+)\/?(?:[?#]|$)/;

/** Accepts both `swath://invite/{token}` and the server's `https://…/invite/{token}` form. */
export function parseAppLink(url: string): AppLink | null {
  const [, kind, token] = LINK_PATTERN.exec(url) ?? [];
  return token ? { screen: kind === 'invite' ? 'AcceptInvite' : 'ResetPassword', token } : null;
}
