import { useConnection } from '../stores/connection';
import { answerSignInPrompt, useSession } from '../stores/session';
import { answerCalls, refusal } from '../testing/answerCalls';
import { api } from './api';
import { queryClient } from './queryCache';
import { beginSession } from './session';

beforeEach(() => {
  useSession.setState({ token: 'lapsed', user: { id: 'sky' } });
  useConnection.setState({ offline: false });
  queryClient.setQueryData(['filters'], ['Big']);
});

describe('a 401', () => {
  const deleteAccount = async () => {
    const calls = answerCalls({
      'DELETE /account': ({ headers }) =>
        headers.Authorization === 'Bearer lapsed'
          ? refusal(401, { code: 'sign_in_needed' })
          : 'deleted',
    });
    const outcome = api.delete('/account').catch(error => error.code);
    await new Promise(resolve => useSession.subscribe(resolve));
    return { calls, outcome };
  };

  test('repeats the call once the same person has signed in', async () => {
    const { outcome } = await deleteAccount();
    await beginSession({ token: 'fresh', user: { id: 'sky' } });
    answerSignInPrompt(true);
    expect(await outcome).toBe('deleted');
    expect(queryClient.getQueryData(['filters'])).toEqual(['Big']);
  });

  test("neither repeats it as another person nor shows them the first one's data", async () => {
    const { calls, outcome } = await deleteAccount();
    await beginSession({ token: 'fresh', user: { id: 'robin' } });
    answerSignInPrompt(true);
    expect(await outcome).toBe('sign_in_needed');
    expect(calls).toHaveLength(1);
    expect(queryClient.getQueryData(['filters'])).toBeUndefined();
  });

  test('ends the session if nobody signs in', async () => {
    const { outcome } = await deleteAccount();
    answerSignInPrompt(false);
    expect(await outcome).toBe('sign_in_needed');
    expect(useSession.getState().user).toBeNull();
    expect(queryClient.getQueryData(['filters'])).toBeUndefined();
  });
});

test('a retry or a double tap keeps its Idempotency-Key, and a later submission does not', async () => {
  const keys = [];
  answerCalls({
    'POST /filters': ({ headers }) =>
      keys.push(headers['Idempotency-Key']) === 1 ? refusal(500, {}) : {},
  });
  const submit = () => api.post('/filters', { name: 'Big' });
  await expect(submit()).rejects.toMatchObject({ code: 'server_error' });
  await Promise.all([submit(), submit()]);
  await submit();
  expect(keys.map(key => key === keys[0])).toEqual([true, true, true, false]);
});

test('a connection that breaks after 15 seconds is a time-out, as Android reports one', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  answerCalls({
    'GET /prices': () => {
      now.mockReturnValue(15_000);
      throw Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });
    },
  });
  await expect(api.get('/prices')).rejects.toMatchObject({ code: 'timeout' });
  expect(useConnection.getState().offline).toBe(false);
  now.mockRestore();
});

test("a proxy's error page means offline, until the server answers", async () => {
  answerCalls({ 'GET /prices': refusal(502, '<html>'), 'GET /health': {} });
  await expect(api.get('/prices')).rejects.toMatchObject({ code: 'offline' });
  expect(useConnection.getState().offline).toBe(true);
  await api.get('/health');
  expect(useConnection.getState().offline).toBe(false);
});
