import axios, { isAxiosError } from 'axios';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import type {
  DeviceServices,
  FilePath,
  TransferResponse,
  UploadRequest,
} from '@services/device/types';

import { ApiError } from './apiError';
import type { Credentials } from './credentials';
import {
  createResponseError,
  isJsonObject,
  isSuccessStatus,
  requireJsonBody,
} from './httpResponse';
import { parseJson } from './json';
import type { ServerClock } from './serverClock';

export interface Timeouts {
  requestMs: number;
  transferMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = { requestMs: 20_000, transferMs: 180_000 };

interface HttpClientOptions {
  apiUrl: string;
  timeouts: Timeouts;
  device: Pick<DeviceServices, 'files' | 'transfer'>;
  serverClock: ServerClock;
  /** Absent for the client that signs in. */
  credentials?: Credentials;
}

/** Every call has a timeout and rejects with an `ApiError`. Paths are relative to the API. */
export interface HttpClient {
  api: AxiosInstance;
  upload<T>(path: string, form: Pick<UploadRequest, 'file' | 'fields'>): Promise<T>;
  download(path: string, destination: FilePath): Promise<void>;
}

export interface VersionedResponse<T> {
  data: T;
  etag: string | undefined;
}

/** Extends the timeout of a large upload: three parallel uploads at this rate need 36 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 1.5;
const NO_CONTENT = 204;
const NOT_MODIFIED = 304;
const ANONYMOUS: Credentials = { authorize: send => send({}) };

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { apiUrl, timeouts, device, serverClock, credentials = ANONYMOUS } = options;
  const { files, transfer } = device;
  const transport = axios.create();

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const recordServerTime = serverClock.startMeasurement();
    const response = await transport.request(config).catch((error: unknown) => {
      throw isAxiosError(error) && error.response && !isSuccessStatus(error.response.status)
        ? createResponseError(error.response.status, error.response.data)
        : new ApiError('no_connection');
    });
    const hasBody = response.status !== NO_CONTENT && response.status !== NOT_MODIFIED;
    if (hasBody && config.responseType === undefined) {
      requireJsonBody(response.data);
    }
    const serverTime = Date.parse(response.headers.date);
    if (isJsonObject(response.data) && !Number.isNaN(serverTime)) {
      recordServerTime(serverTime);
    }
    return response;
  }

  async function readTransfer(pendingResponse: Promise<TransferResponse>): Promise<unknown> {
    const response = await pendingResponse.catch(() => {
      throw new ApiError('no_connection');
    });
    const body = parseJson(response.body);
    if (!isSuccessStatus(response.status)) {
      throw createResponseError(response.status, body);
    }
    return body;
  }

  return {
    api: axios.create({
      baseURL: apiUrl,
      timeout: timeouts.requestMs,
      adapter: config =>
        credentials.authorize(headers =>
          sendRequest({
            ...config,
            adapter: transport.defaults.adapter,
            headers: config.headers.concat(headers),
          }),
        ),
    }),

    async upload<T>(path: string, form: Pick<UploadRequest, 'file' | 'fields'>) {
      const sizeBytes = (await files.getSize(form.file.path)) ?? 0;
      const slowestDurationMs = Math.ceil(sizeBytes / MIN_UPLOAD_BYTES_PER_MS);
      const timeoutMs = Math.max(timeouts.transferMs, slowestDurationMs);
      const request = { ...form, url: apiUrl + path, timeoutMs };
      const body = await credentials.authorize(headers =>
        readTransfer(transfer.upload({ ...request, headers })),
      );
      requireJsonBody(body);
      return body as T;
    },

    async download(path, destination) {
      const request = { destination, url: apiUrl + path, timeoutMs: timeouts.transferMs };
      await credentials.authorize(headers =>
        readTransfer(transfer.download({ ...request, headers })),
      );
    },
  };
}

/** Resolves to null when the resource still matches `etag`. */
export async function getIfChanged<T>(
  api: AxiosInstance,
  path: string,
  { etag, params }: { etag: string | undefined; params?: Record<string, string> },
): Promise<VersionedResponse<T> | null> {
  const response = await api.get<T>(path, {
    params,
    headers: { 'If-None-Match': etag },
    validateStatus: status => isSuccessStatus(status) || status === NOT_MODIFIED,
  });
  return response.status === NOT_MODIFIED
    ? null
    : { data: response.data, etag: response.headers.etag };
}
