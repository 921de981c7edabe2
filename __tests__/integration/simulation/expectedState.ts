/** The writes that the app has confirmed to its users, which the server must end up with. */
export function createExpectedState() {
  return {
    photos: [] as { id: string; jobId: string }[],
    notes: [] as { text: string; jobId: string }[],
    issues: [] as { text: string; jobId: string; photoId: string }[],
    /** By job id: the GPS accuracy, which is unique to each completion. */
    completions: new Map<string, number>(),
    /** By yard id. */
    yardNames: new Map<string, string>(),
    /** By job id: whether the admin's last route edit put the job on its route or took it off. */
    memberships: new Map<string, boolean>(),
    /** Jobs with any attempted work, which a route edit may not be able to remove. */
    touchedJobIds: new Set<string>(),
  };
}

export type ExpectedState = ReturnType<typeof createExpectedState>;
