import { APP_SCHEME_URL, buildAppLink, findCommonTarget, parseAppLink } from './appLinks';

const LEASE = { companyId: 'c1', screen: 'todo', recordId: 'lease_3' };
const MESSAGES = { companyId: 'c1', screen: 'messages' };

describe('parseAppLink', () => {
  it.each([LEASE, MESSAGES, null])('reads back the link to %j', target => {
    expect(parseAppLink(buildAppLink(APP_SCHEME_URL, target))).toEqual({ isValid: true, target });
  });

  it('ignores tracking parameters and a fragment', () => {
    const url = 'footing://open?utm_id=7&screen=messages&company=c1#top';

    expect(parseAppLink(url)).toEqual({ isValid: true, target: MESSAGES });
  });

  it.each([
    'company=c1',
    'screen=home',
    'company=c1&screen=admin',
    'company=c1&screen=todo',
    'company=../c2&screen=home',
    'company=c1&screen=todo&id=%E0%A4%A',
    `company=${'c'.repeat(129)}&screen=home`,
  ])('refuses %s', query => {
    expect(parseAppLink(`footing://open?${query}`)).toEqual({ isValid: false });
  });
});

describe('findCommonTarget', () => {
  it.each([
    ['one record', [LEASE, LEASE], LEASE],
    ['two to-dos', [LEASE, { ...LEASE, recordId: 'w9' }], { companyId: 'c1', screen: 'todos' }],
    ['two screens', [LEASE, MESSAGES], { companyId: 'c1', screen: 'home' }],
    ['two companies', [MESSAGES, { ...MESSAGES, companyId: 'c2' }], null],
  ])('finds the target for %s', (_name, targets, expected) => {
    expect(findCommonTarget(targets)).toEqual(expected);
  });
});
