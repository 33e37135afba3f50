import { MutationCache, QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { useSession } from '../hooks/useSession';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});

export const endSession = () => {
  useSession.setState({ token: null, expired: false });
  queryClient.removeQueries();
};

// Calls give the answer's body, or throw its { code, message, fields }.
export const api = axios.create({ timeout: 15_000 });

api.interceptors.request.use(request => {
  const { token } = useSession.getState();
  request.headers.Authorization = token && `Bearer ${token}`;
  return request;
});

api.interceptors.response.use(
  ({ data }) => data,
  async error => {
    const { data: body, status } = error.response ?? {};
    // A refused download brings its error as a Blob.
    const data =
      body?.type === 'application/json' ? JSON.parse(await body.text()) : body;
    // The page stays, with what was typed, under a dialog that asks for the password.
    if (
      data?.code === 'sign_in_needed' &&
      error.config.headers.Authorization ===
        `Bearer ${useSession.getState().token}`
    ) {
      useSession.setState({ token: null, expired: true });
    }
    // An answer with no code came from a proxy in front of the server.
    const code = status === 413 ? 'proxy_limit' : 'unreachable';
    throw Object.assign(error, data?.code ? data : { code });
  },
);

export const query = (url, params) => ({
  queryKey: [url, params],
  queryFn: () => api.get(url, { params }),
});

export const pagedQuery = (url, params) => ({
  queryKey: [url, 'pages', params],
  queryFn: ({ pageParam: cursor }) =>
    api.get(url, { params: { ...params, cursor } }),
  initialPageParam: null,
  getNextPageParam: ({ next }) => next,
});
