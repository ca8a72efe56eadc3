import { submitScan } from '@crowd/core';
import { route } from '../http/route';
import { recordScan } from './record-scan';

export default route(submitScan, ({ context, session, userId, params, headers, body }) =>
  recordScan(
    context,
    { userId, email: session.email },
    { ...body, placeId: params.id, idempotencyKey: headers['idempotency-key'] },
  ),
);
