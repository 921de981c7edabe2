import type { AxiosInstance } from 'axios';

import type { IssueType, Job, JobDetail, PhotoKind, Route, Yard } from '@typings/api';
import { getDateInZone, MINUTE_MS } from '@utils/dates';
import { METERS_PER_DEGREE_LATITUDE } from '@utils/distance';
import { createId, getRouteId } from '@utils/ids';

import { type Account, createEmail, PASSWORD, requestAccount } from './accounts';
import { createSampleYard } from './sampleYards';

const TIME_ZONES = [
  'America/Chicago',
  'America/Sao_Paulo',
  'Europe/Madrid',
  'Asia/Dubai',
  'Asia/Bangkok',
  'Australia/Brisbane',
  'Pacific/Honolulu',
];

type Visit = { minutes?: number; distanceM?: number; accuracyM?: number };

/** Returns a zone in which it is daytime now, so that no test runs across midnight. */
export function findDaytimeZone(): string {
  return TIME_ZONES.find(timeZone => {
    const hour = Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }));
    return hour >= 9 && hour <= 17;
  })!;
}

function getTimestamp(minutesAgo = 0): string {
  return new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
}

function getLatitudeNorthOfYard(job: Job, distanceM: number): number {
  return (job.yard.lat ?? 0) + distanceM / METERS_PER_DEGREE_LATITUDE;
}

/** A new organization that a test fills through the API. */
export class Company {
  private readonly members: Account[];
  private yardCount = 0;

  private constructor(readonly admin: Account) {
    this.members = [admin];
  }

  static async create(organizationName = 'Maple Ridge Lawn Care'): Promise<Company> {
    const admin = await requestAccount('/auth/signup', {
      organizationName,
      displayName: 'Dana Whitfield',
      email: createEmail('dana'),
      password: PASSWORD,
      timeZone: findDaytimeZone(),
    });
    return new Company(admin);
  }

  get today(): string {
    return getDateInZone(Date.now(), this.admin.session.organization.timeZone);
  }

  /** Returns the invite link. */
  async invite(email: string): Promise<string> {
    return (await this.admin.api.post('/auth/invites', { email })).data.inviteUrl;
  }

  async addMower(displayName = 'Luis Ortega'): Promise<Account> {
    const token = (await this.invite(createEmail(displayName))).split('/').at(-1);
    const body = { token, displayName, password: PASSWORD };
    const mower = await requestAccount('/auth/accept-invite', body);
    this.members.push(mower);
    return mower;
  }

  async addYard(fields: Partial<Yard> = {}): Promise<Yard> {
    const yard = { ...createSampleYard(this.yardCount++), updatedAt: getTimestamp(), ...fields };
    return (await this.admin.api.put<Yard>(`/yards/${yard.id}`, yard)).data;
  }

  async addYards(count: number, getFields?: (index: number) => Partial<Yard>): Promise<Yard[]> {
    const yards: Yard[] = [];
    for (let index = 0; index < count; index += 1) {
      yards.push(await this.addYard(getFields?.(index)));
    }
    return yards;
  }

  async addRoute(mower: Account, yards: Yard[], date = this.today): Promise<Route> {
    const response = await this.admin.api.put<Route>(`/routes/${getRouteId(mower.id, date)}`, {
      mowerId: mower.id,
      date,
      yardIds: yards.map(yard => yard.id),
      removedYardIds: [],
      updatedAt: getTimestamp(),
    });
    return response.data;
  }

  /** Adds a new yard to the end of the mower's route. */
  async addJob(mower: Account, yardFields?: Partial<Yard>, date = this.today): Promise<Job> {
    const yard = await this.addYard(yardFields);
    const routes = await this.getRoutes(date);
    const routeJobs = routes.find(route => route.mowerId === mower.id)?.jobs ?? [];
    const yards = [...routeJobs.map(job => ({ ...yard, id: job.yardId })), yard];
    return (await this.addRoute(mower, yards, date)).jobs.at(-1)!;
  }

  async removeJob(job: Job): Promise<void> {
    await this.admin.api.put(`/routes/${job.routeId}`, {
      mowerId: job.mowerId,
      date: job.date,
      yardIds: [],
      removedYardIds: [job.yardId],
      updatedAt: getTimestamp(),
    });
  }

  async getRoutes(from = this.today, to = from): Promise<Route[]> {
    return (await this.admin.api.get('/routes', { params: { from, to } })).data.items;
  }

  async getJob(job: Pick<Job, 'id'>): Promise<JobDetail> {
    return (await this.admin.api.get<JobDetail>(`/jobs/${job.id}`)).data;
  }

  /** Returns the photo's id. */
  async addPhoto(job: Job, kind: PhotoKind, minutesAgo = 0): Promise<string> {
    const api = this.getMowerApi(job);
    const { data: file } = await api.get<ArrayBuffer>('/dev/lawn', {
      params: { seed: job.yardId, isMowed: kind === 'after' },
      responseType: 'arraybuffer',
    });
    const fields = { id: createId(), jobId: job.id, kind, takenAt: getTimestamp(minutesAgo) };
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
    await api.post('/photos', form);
    return fields.id;
  }

  /** Starts the job at the yard, `minutes` ago, with a before photo. */
  async startJob(job: Job, { minutes = 14 }: Pick<Visit, 'minutes'> = {}): Promise<Job> {
    await this.addPhoto(job, 'before', minutes);
    return this.putJob(job, {
      status: 'in_progress',
      startedAt: getTimestamp(minutes),
      startLat: getLatitudeNorthOfYard(job, 9),
      startLng: job.yard.lng ?? 0,
      startAccuracyM: 6,
    });
  }

  /** Starts and completes a scheduled job. `distanceM` and `accuracyM` describe the last fix. */
  async completeJob(job: Job, visit: Visit = {}): Promise<Job> {
    const { minutes = 25, distanceM = 12, accuracyM = 6 } = visit;
    const { startedAt, startLat, startLng, startAccuracyM } = await this.startJob(job, { minutes });
    await this.addPhoto(job, 'after');
    return this.putJob(job, {
      status: 'completed',
      startedAt,
      startLat,
      startLng,
      startAccuracyM,
      completedAt: new Date(Date.parse(startedAt!) + minutes * MINUTE_MS).toISOString(),
      endLat: getLatitudeNorthOfYard(job, distanceM),
      endLng: job.yard.lng ?? 0,
      endAccuracyM: accuracyM,
    });
  }

  skipJob(job: Job, skipReason = 'Gate locked'): Promise<Job> {
    return this.putJob(job, { status: 'skipped', skipReason, skippedAt: getTimestamp() });
  }

  async addNote(job: Job, text: string): Promise<void> {
    const note = { jobId: job.id, text, createdAt: getTimestamp() };
    await this.getMowerApi(job).put(`/notes/${createId()}`, note);
  }

  async reportIssue(job: Job, type: IssueType, text: string, photoId?: string): Promise<void> {
    const issue = { jobId: job.id, type, text, photoId, createdAt: getTimestamp() };
    await this.getMowerApi(job).put(`/issues/${createId()}`, issue);
  }

  private async putJob(job: Job, fields: Partial<Job>): Promise<Job> {
    const body = { ...fields, updatedAt: getTimestamp() };
    return (await this.getMowerApi(job).put<Job>(`/jobs/${job.id}`, body)).data;
  }

  private getMowerApi(job: Job): AxiosInstance {
    return this.members.find(member => member.id === job.mowerId)!.api;
  }
}
