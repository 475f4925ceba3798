import { createSmsGateway } from '@embossa/server/providers/sms.js';
import { startSmsGateway } from '../../support/production/gateways.js';

const KANNEL_QUERY = 'username=embossa&to={to}&coding={coding}&text={text}';
const JASMIN_QUERY = 'username=embossa&to={to}&coding={dataCoding}&content={text}';
const PHONE = '+15125550142';

let gateway;
beforeEach(async () => {
  gateway = await startSmsGateway();
});
afterEach(() => gateway.close());

async function sendText(queryTemplate, text) {
  await createSmsGateway(`${gateway.url}?${queryTemplate}`).send({ to: PHONE, text });
  return gateway.requests[0];
}

describe('SMS through an HTTP gateway', () => {
  it('keeps text that looks like parameters or placeholders as text', async () => {
    const text = 'Deed &to=+15125550199 {to} $& 100% #1';
    const { query } = await sendText(KANNEL_QUERY, text);
    expect(query).toEqual({ username: 'embossa', to: PHONE, coding: '0', text });
  });

  it('sends accents of the GSM alphabet as 7-bit text in UTF-8', async () => {
    const { query } = await sendText(JASMIN_QUERY, 'José Muñoz');
    expect(query).toMatchObject({ coding: '0', content: 'José Muñoz' });
  });

  it.each([
    ['Kannel', KANNEL_QUERY, 'coding=2&text='],
    ['Jasmin', JASMIN_QUERY, 'coding=8&content='],
  ])('sends other text to %s as UCS-2 in UTF-16BE', async (_, queryTemplate, parameters) => {
    const { url } = await sendText(queryTemplate, 'í委😀');
    expect(url).toMatch(new RegExp(`&${parameters}%00%ed%59%d4%d8%3d%de%00$`));
  });

  it('sends all text in UTF-8 if the template has no coding placeholder', async () => {
    const { query } = await sendText('to={to}&text={text}', 'García 委任状');
    expect(query.text).toBe('García 委任状');
  });

  it.each([302, 403, 503])('fails if the gateway answers %i', async (status) => {
    gateway.getStatus = () => status;
    await expect(sendText(KANNEL_QUERY, 'Hello')).rejects.toMatchObject({ code: `HTTP_${status}` });
  });
});
