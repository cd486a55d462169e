import { parseInput } from '../validation';
import { requestCodeSchema, verifyCodeSchema } from './schemas';

describe('requestCodeSchema', () => {
  it('trims and lower-cases the address', () => {
    expect(parseInput(requestCodeSchema, { email: ' Maya@Example.COM ' }).email).toBe('maya@example.com');
  });
});

describe('verifyCodeSchema', () => {
  const email = 'maya@example.com';

  it.each(['012345 ', ' 012345', '012 345', '012-345', '012\u00a0345\n', '０１２３４５'])(
    'reads %j as 012345',
    code => {
      expect(parseInput(verifyCodeSchema, { email, code }).code).toBe('012345');
    },
  );

  it.each(['', '12345', '1234567', 'abcdef', null, {}])('refuses %j', code => {
    expect(() => parseInput(verifyCodeSchema, { email, code })).toThrow('field=code');
  });
});
