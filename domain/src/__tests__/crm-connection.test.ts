import { expect, test } from 'vitest';

import { crmAppSettingsSchema, parseMyDomain } from '../crm-connection';

test.each([
  ['example', 'example'],
  [' Example.My.Salesforce.com ', 'example'],
  ['https://example.my.salesforce.com/', 'example'],
  ['http://example.my.salesforce.com?ec=302', 'example'],
  ['https://example.lightning.force.com/lightning/page/home', 'example'],
  ['https://example.my.salesforce-setup.com/lightning/setup/SetupOneHome/home', 'example'],
  ['example--uat.sandbox.lightning.force.com', 'example--uat.sandbox'],
  ['example-dev-ed.develop.my.salesforce.com', 'example-dev-ed.develop'],
])('parses the My Domain of %j', (text, subdomain) => {
  expect(parseMyDomain(text)).toBe(`https://${subdomain}.my.salesforce.com`);
});

test.each([
  '',
  'example.com',
  'my.salesforce.com',
  'example.my.salesforce.com.example.com',
  'https://example.my.salesforce.com@example.com',
  'https://example.com/example.my.salesforce.com',
  'https://example.my.salesforce.com:8443',
])('finds no My Domain in %j', (text) => {
  expect(parseMyDomain(text)).toBeNull();
});

test('trims a pasted key and secret', () => {
  const settings = {
    clientId: ' key\n',
    clientSecret: 'secret ',
    environment: 'sandbox',
    myDomain: '',
  };

  expect(crmAppSettingsSchema.parse(settings)).toMatchObject({
    clientId: 'key',
    clientSecret: 'secret',
  });
});

test('reports every invalid field at once', () => {
  const settings = {
    clientId: '',
    clientSecret: 'two words',
    environment: 'my-domain',
    myDomain: '',
  };

  const { error } = crmAppSettingsSchema.safeParse(settings);

  expect(error.issues.map(({ path }) => path[0])).toEqual(['clientId', 'clientSecret', 'myDomain']);
});
