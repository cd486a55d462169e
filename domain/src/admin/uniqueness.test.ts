import { buildCategory, buildDimension } from '../../../dev/fixtures/builders';
import { requireUniqueCategory, requireUniqueDimension } from './uniqueness';

describe('requireUniqueCategory', () => {
  const software = buildCategory({ name: 'Software', code: '6200' });

  it('refuses a name that differs only in case', () => {
    expect(() => requireUniqueCategory({ name: 'SOFTWARE', code: '1' }, [software])).toThrow(
      expect.objectContaining({ code: 'classification-name-taken' }),
    );
  });

  it('names the category that has the code', () => {
    expect(() => requireUniqueCategory({ name: 'Hosting', code: '6200' }, [software])).toThrow(
      expect.objectContaining({
        code: 'category-code-taken',
        params: { name: 'Software', context: 'active' },
      }),
    );
  });

  it('says that the duplicate is archived', () => {
    expect(() =>
      requireUniqueCategory({ name: 'Software', code: '' }, [{ ...software, archived: true }]),
    ).toThrow(expect.objectContaining({ params: { name: 'Software', context: 'archived' } }));
  });

  it('accepts several categories without a code', () => {
    expect(() =>
      requireUniqueCategory({ name: 'Hosting', code: '' }, [{ ...software, code: '' }]),
    ).not.toThrow();
  });
});

describe('requireUniqueDimension', () => {
  it('accepts the same name under another type', () => {
    const department = buildDimension({ name: 'Research', type: 'department' });

    expect(() => requireUniqueDimension({ name: 'Research', type: 'project' }, [department])).not.toThrow();
  });
});
