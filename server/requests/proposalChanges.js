import { isOnOffer } from '../figures/listingQuery.js';
import { ApiError } from '../http/errors.js';
import {
  readOwnListing,
  selectListingsWith,
} from '../listings/listingReads.js';
import {
  takeTurnAs,
  takeTurnAsAgent,
  takeTurnAsVerifiedAgent,
} from '../offices/turn.js';
import {
  findProposal,
  presentProposals,
  readProposal,
  selectProposals,
} from './proposalQuery.js';
import { endRequests } from './requestChanges.js';
import {
  findLocalRequest,
  findOwnRequest,
  requireOpen,
} from './requestQuery.js';

const listingUnavailable = () =>
  new ApiError(409, 'listing_unavailable', 'This listing is not available now');

const requireSent = ({ status }) => {
  if (status !== 'sent') {
    throw new ApiError(
      409,
      'proposal_answered',
      `This proposal is already ${status}`,
    );
  }
};

const requireActiveListing = async (trx, clock, officeId, id) => {
  await readOwnListing(trx, officeId, id);
  await selectListingsWith(trx, { id, status: 'active' })
    .where(isOnOffer(clock))
    .executeTakeFirstOrThrow(listingUnavailable);
};

const spendOnlyAnswer = (trx, requestId, officeId) =>
  trx
    .insertInto('requestAnswers')
    .values({ requestId, officeId })
    .onConflict(conflict => conflict.doNothing())
    .returning('requestId')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          409,
          'already_proposed',
          'An office may send one proposal per request',
        ),
    );

export const sendProposal = async (trx, clock, agent, form) => {
  const { requestId, listingId, message } = form;
  const officeId = await takeTurnAsVerifiedAgent(trx, agent.id);
  const sender = { id: agent.id, officeId };
  requireOpen(clock, await findLocalRequest(trx, sender, requestId));
  await requireActiveListing(trx, clock, officeId, listingId);
  await spendOnlyAnswer(trx, requestId, officeId);
  const { id } = await trx
    .insertInto('proposals')
    .values({
      requestId,
      officeId,
      listingId,
      message: message ?? '',
      status: 'sent',
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readProposal(trx, clock, sender, id);
};

// Repeating an answer changes nothing, so a retry succeeds.
export const answerProposal = async (trx, clock, userId, id, { status }) => {
  await takeTurnAs(trx, userId);
  const received = selectProposals(trx, clock).where('userId', '=', userId);
  const row = await findProposal(received, id);
  const [proposal] = await presentProposals(trx, clock, [row]);
  if (proposal.status === status) {
    return proposal;
  }
  requireOpen(clock, await findOwnRequest(trx, userId, proposal.requestId));
  requireSent(proposal);
  if (status === 'accepted') {
    if (!proposal.available) {
      throw listingUnavailable();
    }
    await endRequests(trx, [proposal.requestId], 'matched');
  }
  await trx
    .updateTable('proposals')
    .set({ status })
    .where('id', '=', id)
    .execute();
  return { ...proposal, status };
};

export const withdrawProposal = async (trx, clock, userId, id) => {
  const officeId = await takeTurnAsAgent(trx, userId);
  const sent = selectProposals(trx, clock).where('officeId', '=', officeId);
  requireSent(await findProposal(sent, id));
  await trx.deleteFrom('proposals').where('id', '=', id).execute();
};
