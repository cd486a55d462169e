import { getFirstName, getInitials } from './names';

describe('getInitials', () => {
  it.each([
    ['Maya Chen', 'MC'],
    ['  maya   chen ', 'MC'],
    ['Northwind Labs Inc.', 'NL'],
    ['Paper & Pen', 'PP'],
    ['E\u0301milie Zola', 'ÉZ'],
    ['𠮷田 太郎', '𠮷太'],
    ['', ''],
  ])('abbreviates %j as %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });

  it('returns at most maxLength letters', () => {
    expect(getInitials('Cloud hosting', 1)).toBe('C');
  });
});

describe('getFirstName', () => {
  it('returns the first word', () => {
    expect(getFirstName(' Mary-Jane  Watson')).toBe('Mary-Jane');
  });

  it('returns an empty string for a blank name', () => {
    expect(getFirstName(' ')).toBe('');
  });
});
