import {
  officeCorrectionForm,
  rejectionForm,
  revocationForm,
} from '../../domain/office.js';
import { logAction } from '../accounts/operatorLog.js';
import { pageQuery } from '../http/paging.js';
import { fields, idParams, oneOf, shortText } from '../http/schemas.js';
import {
  correctOffice,
  rejectOffice,
  revokeOffice,
  verifyOffice,
} from './review.js';
import { listForReview, readForReview } from './reviewQuery.js';
import { inTurn } from './turn.js';

export const operatorRoutes = async app => {
  const { db, clock } = app;

  const decision = ({ action, change, form, summary }) => ({
    config: { access: 'operator', form },
    schema: { summary, params: idParams },
    handler: ({ params, body }) =>
      inTurn(db, async trx => {
        const office = await readForReview(trx, clock, params.id);
        await logAction(trx, clock, action, {
          officeId: office.id,
          name: office.name,
          registrationNo: office.registrationNo,
          ...(form && body),
        });
        await change(trx, clock, office, body);
        return readForReview(trx, clock, office.id);
      }),
  });

  app.get(
    '/operator/offices',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Offices by state, and the start of their name or number',
        querystring: fields({
          state: oneOf(['pending', 'verified', 'rejected', 'revoked']),
          q: shortText,
          ...pageQuery,
        }),
      },
    },
    ({ query }) => listForReview(db, clock, query),
  );

  app.post(
    '/operator/offices/:id/verify',
    decision({
      action: 'verifyOffice',
      change: verifyOffice,
      summary: 'Verify an office, or restore a rejected or revoked one',
    }),
  );

  app.post(
    '/operator/offices/:id/reject',
    decision({
      action: 'rejectOffice',
      change: rejectOffice,
      form: rejectionForm,
      summary: 'Reject an application, with a reason that its agent sees',
    }),
  );

  app.post(
    '/operator/offices/:id/revoke',
    decision({
      action: 'revokeOffice',
      change: revokeOffice,
      form: revocationForm,
      summary: 'Revoke an office, hiding its listings',
    }),
  );

  app.put(
    '/operator/offices/:id',
    decision({
      action: 'correctOffice',
      change: correctOffice,
      form: officeCorrectionForm,
      summary: "Correct an office's staff, founding year, address or broker",
    }),
  );
};
