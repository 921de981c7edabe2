import type { AxiosInstance } from 'axios';

import type { Organization, Schemas, TeamMember } from '@typings/api';

export type Invite = Schemas['Invite'];

export async function fetchTeam(api: AxiosInstance): Promise<TeamMember[]> {
  return (await api.get<{ items: TeamMember[] }>('/team')).data.items;
}

export async function createInvite(
  api: AxiosInstance,
  body: Schemas['InviteRequest'],
): Promise<Invite> {
  return (await api.post<Invite>('/auth/invites', body)).data;
}

/** Mails a new link. The earlier one stops working. */
export async function resendInvite(api: AxiosInstance, inviteId: string): Promise<Invite> {
  return (await api.post<Invite>(`/auth/invites/${inviteId}/resend`)).data;
}

export async function revokeInvite(api: AxiosInstance, inviteId: string): Promise<void> {
  await api.delete(`/auth/invites/${inviteId}`);
}

export async function updateMember(
  api: AxiosInstance,
  userId: string,
  body: Schemas['TeamMemberUpdate'],
): Promise<void> {
  await api.patch(`/team/${userId}`, body);
}

export async function updateOrganization(
  api: AxiosInstance,
  body: Schemas['OrganizationUpdate'],
): Promise<Organization> {
  return (await api.patch<Organization>('/organization', body)).data;
}
