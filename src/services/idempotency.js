// A POST keeps its Idempotency-Key until the server has answered it, so a
// double tap, or a retry after a time-out, creates one record.
const unanswered = new Map();

const newKey = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

export const withIdempotencyKey = async ({ method, url, data }, send) => {
  if (method !== 'post') {
    if (method !== 'get') {
      // Once a record is changed or deleted, the same POST means a new one.
      unanswered.clear();
    }
    return send({});
  }
  const submission = JSON.stringify([url, data]);
  const key = unanswered.get(submission) ?? newKey();
  unanswered.set(submission, key);
  const response = await send({ 'Idempotency-Key': key });
  if (response.status < 500) {
    unanswered.delete(submission);
  }
  return response;
};
