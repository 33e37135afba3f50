import { http } from '../services/api';

// A route's answer that is an API error.
export const refusal = (status, body) => ({ refusedWith: status, body });

const NOT_FOUND = refusal(404, { code: 'not_found' });

// Answers the app's calls from `routes`: { 'GET /filters': body }, or a function
// of { params, body } that gives it. '*' stands for every other route. Returns
// the list of calls as they are made.
export const answerCalls = (routes, { offline } = {}) => {
  const calls = [];
  http.defaults.adapter = async ({ method, url, params, data, headers }) => {
    if (offline) {
      throw Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });
    }
    const route = `${method.toUpperCase()} ${url}`;
    const call = { route, params, body: data && JSON.parse(data) };
    calls.push(call);
    const given = route in routes ? routes[route] : (routes['*'] ?? NOT_FOUND);
    const answer =
      typeof given === 'function' ? await given({ ...call, headers }) : given;
    return answer?.refusedWith
      ? { status: answer.refusedWith, data: answer.body }
      : { status: 200, data: answer };
  };
  return calls;
};
