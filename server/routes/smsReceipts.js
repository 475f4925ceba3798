import { Router } from 'express';
import { markAlertSent } from '../services/notifications/alertClaims.js';
import { parsePathId } from './router.js';

const RECEIPT_PATH = '/sms-receipts/:id';

/**
 * The SMS gateway reports each text that it has sent, which tells the outcome of a send that a crash
 * or timeout interrupted. Only the gateway and the recipient know the id.
 */
export const createSmsReceiptRouter = (context) =>
  Router().get(RECEIPT_PATH, async (request, response) => {
    response.locals.routePath = RECEIPT_PATH;
    await markAlertSent(context, { id: parsePathId(request.params.id), alertChannel: 'sms' });
    // Jasmin repeats a receipt until it gets this body, and Kannel ignores it.
    response.type('text').send('ACK/Jasmin');
  });
