import createPaymentStandIn from '@embossa/dev/standIns/payments/index.js';
import { PAYMENT_METHODS } from '@embossa/server/providers/payments.js';

const LOST_REQUEST_INTERVAL = 11;
const LOST_RESPONSE_INTERVAL = 13;

/** The payment stand-in, with some calls failing before they take effect and others after. */
export default async function createUnreliablePayments(options) {
  const standIn = await createPaymentStandIn(options);
  let callCount = 0;
  const wrapMethod = (name) => async (request) => {
    callCount += 1;
    const callNumber = callCount;
    if (callNumber % LOST_REQUEST_INTERVAL === 0) throw new Error(`Lost request of ${name}`);
    const result = await standIn[name](request);
    if (callNumber % LOST_RESPONSE_INTERVAL === 0) throw new Error(`Lost response of ${name}`);
    return result;
  };
  return {
    ...standIn,
    ...Object.fromEntries(PAYMENT_METHODS.map((name) => [name, wrapMethod(name)])),
  };
}
