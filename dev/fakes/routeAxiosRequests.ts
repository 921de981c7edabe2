import axios from 'axios';

/** Makes every axios instance created afterwards send its requests through `send`. */
export function routeAxiosRequests(send: typeof fetch): void {
  axios.defaults.adapter = 'fetch';
  axios.defaults.env = { ...axios.defaults.env, fetch: send };
}
