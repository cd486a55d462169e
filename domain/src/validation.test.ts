import { verifyCodeSchema } from './auth/schemas';
import { transitionFlagsSchema } from './transactions/schemas';
import { parseInput } from './validation';

describe('parseInput', () => {
  it('refuses an oversized list without casting all of its elements', () => {
    const getFlagVersion = jest.fn(() => 0);
    const lastTarget = Object.defineProperty({}, 'flagVersion', { get: getFlagVersion });
    const request = { targets: [...Array(1000).fill({}), lastTarget], toState: 'none' };

    expect(() => parseInput(transitionFlagsSchema, request)).toThrow(
      'field=targets failed validation rule=max',
    );
    expect(getFlagVersion).not.toHaveBeenCalled();
  });

  it('refuses a value that is nested deeper than the call stack', () => {
    const code = JSON.parse(`${'['.repeat(20_000)}${']'.repeat(20_000)}`);

    expect(() => parseInput(verifyCodeSchema, { email: 'maya@footing.test', code })).toThrow(
      expect.objectContaining({ code: 'invalid-request' }),
    );
  });
});
