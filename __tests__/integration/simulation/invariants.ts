import { listRoutes } from '@services/sync/rules/views';
import type { DateRange, JobDetail, Route, Yard } from '@typings/api';

import { type Company, requestJson, sendRequest } from '../support/company';
import type { Phone } from '../support/phone';
import { createPhotoBytes } from '../support/photos';
import type { ExpectedState } from './expectedState';

function expectNoDuplicates(values: string[]) {
  expect(values).toEqual([...new Set(values)]);
}

/** Collects the confirmed completions that a phone shows in another status, however briefly. */
export function watchForReverts(mowerPhones: Phone[], expected: ExpectedState) {
  const revertedJobIds = new Set<string>();
  const subscriptions = mowerPhones.map(phone =>
    phone.runtime.store.subscribe(() =>
      Object.values(phone.data.jobs)
        .filter(job => expected.completions.has(job.id) && job.status !== 'completed')
        .forEach(job => revertedJobIds.add(job.id)),
    ),
  );
  return { revertedJobIds, stop: () => subscriptions.forEach(unsubscribe => unsubscribe()) };
}

/** Holds with or without signal, and after a restart. */
export function expectCompletionsStayVisible(mowerPhones: Phone[], expected: ExpectedState) {
  for (const jobId of expected.completions.keys()) {
    const statuses = mowerPhones.flatMap(phone => phone.data.jobs[jobId]?.status ?? []);
    expect(statuses).toEqual(['completed']);
  }
}

export async function expectProofOnServer(company: Company, expected: ExpectedState) {
  const jobs: Record<string, JobDetail> = {};
  for (const jobId of expected.touchedJobIds) {
    const job = await company.fetchJob(jobId);
    jobs[jobId] = job;
    expectNoDuplicates([...job.notes, ...job.issues].map(({ text }) => text));
    // A reset clears the start, which a completion made offline then records again.
    const resetIds = job.events.filter(({ type }) => type === 'reset').map(({ id }) => id);
    expectNoDuplicates(
      job.events
        .filter(({ id }) => id > Math.max(0, ...resetIds))
        .filter(({ type }) => type === 'started' || type === 'completed')
        .map(({ type, occurredAt }) => `${type} ${occurredAt}`),
    );
  }
  for (const { jobId, text } of expected.notes) {
    expect(jobs[jobId].notes).toContainEqual(expect.objectContaining({ text }));
  }
  for (const { jobId, text, photoId } of expected.issues) {
    expect(jobs[jobId].issues).toContainEqual(expect.objectContaining({ text, photoId }));
  }
  for (const [jobId, endAccuracyM] of expected.completions) {
    expect(jobs[jobId]).toMatchObject({ status: 'completed', endAccuracyM, isRemoved: false });
  }
  for (const { id, jobId } of expected.photos) {
    expect(jobs[jobId].photos.filter(photo => photo.id === id)).toHaveLength(1);
    const response = await sendRequest(`GET /photos/${id}`, company.admin);
    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...createPhotoBytes(id)]);
  }
}

export async function expectPlanOnServer(
  company: Company,
  expected: ExpectedState,
  routes: Route[],
) {
  const { items: yards } = await requestJson<{ items: Yard[] }>('GET /yards', company.admin);
  for (const [id, name] of expected.yardNames) {
    expect(yards).toContainEqual(expect.objectContaining({ id, name }));
  }
  const jobIds = routes.flatMap(route => route.jobs.map(job => job.id));
  for (const [jobId, isListed] of expected.memberships) {
    if (isListed) {
      expect(jobIds).toContain(jobId);
    } else if (!expected.touchedJobIds.has(jobId)) {
      expect(jobIds).not.toContain(jobId);
    }
  }
}

export function expectContiguousSequences(routes: Route[]) {
  for (const { jobs } of routes) {
    expect(jobs.map(job => job.sequence)).toEqual(jobs.map((_job, index) => index + 1));
  }
}

export function expectPhoneShowsServerState(phone: Phone, range: DateRange, routes: Route[]) {
  const { user } = phone.state.session.session!;
  const indexById = (list: Route[]) => Object.fromEntries(list.map(route => [route.id, route]));
  const visibleRoutes = routes.filter(route => user.role === 'admin' || route.mowerId === user.id);
  expect(indexById(listRoutes(phone.data, range))).toEqual(indexById(visibleRoutes));
}
