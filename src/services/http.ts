import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { Network } from '../devices/basics';

/** A request that failed. `status` is absent when the server was not reached. */
export class RequestError extends Error {
  readonly status: number | undefined;

  constructor(message: string, status?: number) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
  }
}

/** `message` is the server's own, where its answer had one. */
export const refusedWith = (status: number, message?: string) =>
  new RequestError(message ?? `The server answered with error ${status}.`, status);

/** For a reply of the wrong shape: a Wi-Fi sign-in page answers 200 to anything. */
export const notOurServer = () => new RequestError('This network is not letting the app reach its server.');

export const isUnauthorised = (error: unknown): error is RequestError =>
  error instanceof RequestError && error.status === 401;

export type Call = AxiosRequestConfig & { url: string; token?: string };
export type Http = <Reply>(call: Call) => Promise<Reply>;

const TIMEOUT_MS = 30_000;

export const createHttp =
  (network: Pick<Network, 'serverAddress'>): Http =>
  async ({ token, headers, ...call }) => {
    try {
      const response = await axios.request({
        baseURL: network.serverAddress(),
        timeout: TIMEOUT_MS,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        ...call,
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError<{ message?: string }>(error)) {
        throw error;
      }
      const { response } = error;
      throw response
        ? refusedWith(response.status, response.data?.message)
        : new RequestError('No connection to the server. Connect and try again.');
    }
  };
