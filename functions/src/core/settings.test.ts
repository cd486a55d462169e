import { getSetting } from './settings';

afterEach(() => jest.restoreAllMocks());

describe('getSetting', () => {
  it('drops the trailing newline of a secret that was piped from a file', () => {
    jest.replaceProperty(process, 'env', { SMTP_URL: 'smtps://mail.example.com\n' });

    expect(getSetting('SMTP_URL')).toBe('smtps://mail.example.com');
  });

  it.each([undefined, '', ' '])('names the setting when its value is %j', value => {
    jest.replaceProperty(process, 'env', { MAIL_FROM: value });

    expect(() => getSetting('MAIL_FROM')).toThrow('name=MAIL_FROM');
  });
});
