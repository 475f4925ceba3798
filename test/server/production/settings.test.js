import { readFileSync } from 'node:fs';
import { readConfig } from '@embossa/server/config.js';
import { parseEnv } from 'node:util';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://embossa:secret@db.example/embossa',
  PUBLIC_URL: 'https://embossa.example',
  SECRET_KEY: 'k'.repeat(32),
  FILES_DIRECTORY: '/var/lib/embossa',
  PAYMENT_PROVIDER: './payments.js',
  SMTP_URL: 'smtps://mail.example',
  SMS_GATEWAY_URL: 'https://sms.example/send?to={to}&text={text}',
  OPERATOR_NAME: 'Embossa Test LLC',
  OPERATOR_EMAIL: 'support@embossa.example',
  TRUSTED_PROXY_COUNT: '1',
};

const readConfigWith = (settings) => readConfig({ ...VALID_SETTINGS, ...settings });

describe('settings', () => {
  it.each([
    ['DATABASE_URL', 'mysql://db.example/embossa', 'must be a postgres:// URL'],
    ['PUBLIC_URL', 'http://embossa.example', 'must be the https:// URL'],
    ['PUBLIC_URL', 'embossa.example', 'must be the https:// URL'],
    ['PUBLIC_URL', 'https://example.com/embossa', 'must not have a path'],
    ['SECRET_KEY', 'short', 'must have 32 characters or more'],
    ['OPERATOR_NAME', '', 'must be the name of the business'],
    ['SMS_GATEWAY_URL', 'https://sms.example/send?to={to}', 'must contain {to} and {text}'],
    ['SMS_GATEWAY_URL', 'https://a:b@sms.example/{to}/{text}', 'must have its credentials'],
    ['PORT', '70000', 'must be a port number'],
    ['TRUSTED_PROXY_COUNT', 'true', 'must be a whole number'],
    ['ALLOWED_ORIGINS', '*', 'must list origins'],
    ['TLS_CERT_FILE', 'cert.pem', 'and TLS_KEY_FILE must be set together'],
  ])('refuses %s=%s', (name, value, reason) => {
    expect(() => readConfigWith({ [name]: value })).toThrow(`${name} ${reason}`);
  });

  it('refuses to run with neither a certificate nor a proxy', () => {
    expect(() => readConfigWith({ TRUSTED_PROXY_COUNT: '0' })).toThrow(
      'TLS_CERT_FILE and TLS_KEY_FILE must be set, or TRUSTED_PROXY_COUNT',
    );
  });

  it('reads ALLOWED_ORIGINS in the form that browsers send', () => {
    const config = readConfigWith({
      ALLOWED_ORIGINS: 'https://App.example/, https://admin.example:443',
    });
    expect(config.allowedOrigins).toEqual(['https://app.example', 'https://admin.example']);
  });

  it('listens only on loopback by default behind a proxy', () => {
    expect(readConfigWith({}).host).toBe('127.0.0.1');
  });

  it('listens on every interface by default when it serves TLS', () => {
    const tlsSettings = { TRUSTED_PROXY_COUNT: '', TLS_CERT_FILE: 'c.pem', TLS_KEY_FILE: 'k.pem' };
    expect(readConfigWith(tlsSettings).host).toBe('0.0.0.0');
  });
});

describe('.env.example', () => {
  const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
  const uncommentedSettings = parseEnv(example.replace(/^# (?=[A-Z_]+=)/gm, ''));

  it('sets only DATABASE_URL, so that a copy of it suits development', () => {
    expect(Object.keys(parseEnv(example))).toEqual(['DATABASE_URL']);
  });

  it('has a valid example of every production setting but SECRET_KEY', () => {
    expect(() => readConfig(uncommentedSettings)).toThrow(/settings:\s+SECRET_KEY [^\n]*$/);
  });
});
