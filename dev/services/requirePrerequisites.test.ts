import { requirePrerequisites } from './requirePrerequisites';

afterEach(() => jest.restoreAllMocks());

describe('requirePrerequisites', () => {
  it('names the Firebase CLI when it is not on PATH', async () => {
    jest.replaceProperty(process, 'env', { ...process.env, PATH: __dirname });

    await expect(requirePrerequisites()).rejects.toThrow('command=firebase is not on PATH');
  });
});
