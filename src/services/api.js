import axios from 'axios';
import { apiUrl } from '../constants/settings';
import { useConnection } from '../stores/connection';
import { askToSignIn, useSession } from '../stores/session';
import { withIdempotencyKey } from './idempotency';
import { endSession } from './session';

const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

export const http = axios.create({
  baseURL: apiUrl,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

http.interceptors.request.use(config => {
  const { token } = useSession.getState();
  if (token) {
    config.headers.Authorization = `Bearer ${token}`;
  }
  return config;
});

export const apiFailure = (
  { code, message = code, fields, ...details },
  status,
) => Object.assign(new Error(message), { code, status, fields, details });

const unreachable = () => {
  useConnection.setState({ offline: true });
  return apiFailure({ code: 'offline' });
};

const exchange = async config => {
  const startedAt = Date.now();
  let response;
  try {
    response = await withIdempotencyKey(config, headers =>
      http.request({ ...config, headers: { ...config.headers, ...headers } }),
    );
  } catch (error) {
    const broke = error.code === 'ERR_NETWORK';
    // Android reports its time-out as a broken connection.
    if (
      error.code === 'ETIMEDOUT' ||
      (broke && Date.now() - startedAt >= TIMEOUT_MS)
    ) {
      throw apiFailure({ code: 'timeout' });
    }
    throw broke ? unreachable() : error;
  }
  // A proxy answers for a server that is down, but not in the API's format.
  if (GATEWAY_STATUSES.includes(response.status) && !response.data?.code) {
    throw unreachable();
  }
  useConnection.setState({ offline: false });
  return response;
};

const call = async config => {
  const { token, user } = useSession.getState();
  const { status, data } = await exchange(config);
  if (status < 400) {
    return data;
  }
  if (
    data?.code === 'sign_in_needed' &&
    token === useSession.getState().token
  ) {
    if (config.quiet || !(await askToSignIn())) {
      await endSession();
    } else if (!user || user.id === useSession.getState().user.id) {
      // What one person asked for is never repeated as another.
      return call({ ...config, quiet: true });
    }
  }
  throw apiFailure(data?.code ? data : { code: 'server_error' }, status);
};

// Each call gives the answer's body, or throws an `apiFailure`. A 401 opens
// sign-in and then repeats the call, unless the options say `quiet`.
export const api = {
  get: (url, options) => call({ ...options, method: 'get', url }),
  delete: (url, options) => call({ ...options, method: 'delete', url }),
  post: (url, data = {}, options) =>
    call({ ...options, method: 'post', url, data }),
  put: (url, data, options) => call({ ...options, method: 'put', url, data }),
};
