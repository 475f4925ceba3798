import { offerSchema } from '@embossa/domain/schemas/offers.js';
import { presentCheckout } from '../presenters/money.js';
import { presentOffer } from '../presenters/offers.js';
import { makeOffer } from '../services/offers/makeOffer.js';
import { withdrawOffer } from '../services/offers/withdraw.js';
import { confirmPayment, startPayment } from '../services/payments/checkout.js';

export const offerRoutes = [
  {
    method: 'post',
    path: '/jobs/:id/offers',
    summary: 'Make an offer',
    access: 'notary',
    body: offerSchema,
    status: 201,
    handle: async (context, { user, id, body, view }) =>
      presentOffer(await makeOffer(context, user, id, body), view),
  },
  {
    method: 'post',
    path: '/offers/:id/withdraw',
    summary: 'Withdraw your pending offer',
    access: 'notary',
    handle: async (context, { user, id, view }) =>
      presentOffer(await withdrawOffer(context, user, id), view),
  },
  {
    method: 'post',
    path: '/offers/:id/accept',
    summary: 'Start paying for an offer',
    access: 'client',
    handle: async (context, { user, id, view }) =>
      presentCheckout(await startPayment(context, user, id), view),
  },
  {
    method: 'post',
    path: '/payments/:id/confirm',
    summary: 'Have the server ask the provider for the outcome',
    access: 'client',
    async handle(context, { user, id, view }) {
      const { payment, isOutcomeUnknown } = await confirmPayment(context, user, id);
      return { ...presentCheckout(payment, view), isOutcomeUnknown };
    },
  },
];
