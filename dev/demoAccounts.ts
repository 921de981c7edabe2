/** The accounts that server/dev/demo_data.py creates. */
export const DEMO_PASSWORD = 'swath-demo';

export const DEMO_ACCOUNTS = {
  dana: { email: 'dana@example.com', name: 'Dana', role: 'admin' },
  luis: { email: 'luis@example.com', name: 'Luis', role: 'mower' },
  tasha: { email: 'tasha@example.com', name: 'Tasha', role: 'mower' },
  sam: { email: 'sam@example.com', name: 'Sam', role: 'mower' },
} as const;
