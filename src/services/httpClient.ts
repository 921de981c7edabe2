import axios, { isAxiosError } from 'axios';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import type {
  FilePath,
  TransferResponse,
  TransferService,
  UploadRequest,
} from '@services/device/types';

import { ApiError } from './apiError';
import type { Credentials } from './credentials';
import {
  createResponseError,
  isJsonObject,
  isSuccessStatus,
  parseBody,
  requireJsonBody,
} from './httpResponse';

export interface Timeouts {
  requestMs: number;
  transferMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = { requestMs: 20_000, transferMs: 180_000 };

export interface HttpClientOptions {
  apiUrl: string;
  timeouts: Timeouts;
  transfer: TransferService;
  /** Receives the `Date` header of each JSON response, in epoch milliseconds. */
  onServerTime: (serverTime: number) => void;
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

const NO_CONTENT = 204;
const NOT_MODIFIED = 304;
const ANONYMOUS: Credentials = { authorize: send => send({}) };

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { apiUrl, timeouts, transfer, onServerTime, credentials = ANONYMOUS } = options;
  const transport = axios.create();

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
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
      onServerTime(serverTime);
    }
    return response;
  }

  async function readTransfer(pendingResponse: Promise<TransferResponse>): Promise<unknown> {
    const response = await pendingResponse.catch(() => {
      throw new ApiError('no_connection');
    });
    const body = parseBody(response.body);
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
      const request = { ...form, url: apiUrl + path, timeoutMs: timeouts.transferMs };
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
