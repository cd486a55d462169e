import { readFileSync } from 'node:fs';
import { buildSecrets, buildSettings } from '../../../dev/services/settings';
import { getTestAddresses } from '../../support/server';

const settingNames = Object.keys(buildSettings(getTestAddresses()));
const secretNames = Object.keys(buildSecrets(getTestAddresses()));

describe('the deployment instructions', () => {
  it('list every setting in functions/.env.example', () => {
    const listedNames = readFileSync('functions/.env.example', 'utf8').match(/^\w+(?==)/gm);

    expect([...listedNames].sort()).toEqual([...settingNames].sort());
  });

  it('set every secret in docs/deployment.md', () => {
    const listedNames = readFileSync('docs/deployment.md', 'utf8').match(/(?<=secrets:set )\w+/g);

    expect([...listedNames].sort()).toEqual([...secretNames].sort());
  });
});
