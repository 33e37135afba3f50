// Every route names who may call it in `config.access`.
import { findSession } from '../accounts/sessions.js';
import { forbidden, officeNotVerified, signInNeeded } from './errors.js';

const bearerToken = request =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

// Each gives the error that refuses a signed-in caller, or nothing.
const REFUSALS = {
  user: ({ user }) => !user && forbidden(),
  agent: ({ user }) => !user?.officeId && forbidden(),
  verifiedAgent: ({ user }) =>
    !user?.verified && (user ? officeNotVerified() : forbidden()),
  operator: ({ user }) => user && forbidden(),
};

// Fills `request.user` if the request has a live token. Guest routes call it
// only where they show an owner more.
export const identify = async request => {
  const { db, clock } = request.server;
  const token = bearerToken(request);
  const session = token && (await findSession(db, clock, token));
  request.tokenHash = session?.tokenHash ?? null;
  if (session?.userId) {
    request.user = {
      id: session.userId,
      officeId: session.officeId,
      verified: Boolean(session.verified),
    };
  }
};

const guardFor = refusalOf => async (request, reply) => {
  reply.header('cache-control', 'no-store');
  await identify(request);
  const refusal = request.tokenHash ? refusalOf(request) : signInNeeded();
  if (refusal) {
    throw refusal;
  }
};

export const enforceAccess = api => {
  api.decorateRequest('user', null);
  api.decorateRequest('tokenHash', null);
  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (access === 'guest') {
      return;
    }
    if (!REFUSALS[access]) {
      throw new Error(`${route.method} ${route.url} must say who may call it`);
    }
    // After the rate limit, and before any body is read.
    route.preParsing = guardFor(REFUSALS[access]);
  });
};
