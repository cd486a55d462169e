import { readFileSync } from 'node:fs';
import { buildSecrets, buildSettings } from '../../../dev/services/settings';
import indexes from '../../../firestore.indexes.json';
import * as functions from '../../../functions/src';
import { getTestAddresses } from '../../support/server';

const settingNames = Object.keys(buildSettings(getTestAddresses()));
const secretNames = Object.keys(buildSecrets(getTestAddresses()));
const instructions = readFileSync('docs/deployment.md', 'utf8');

describe('the deployment instructions', () => {
  it('list every setting in functions/.env.example', () => {
    const listedNames = readFileSync('functions/.env.example', 'utf8').match(/^\w+(?==)/gm);

    expect([...listedNames].sort()).toEqual([...settingNames].sort());
  });

  it('set every secret in docs/deployment.md', () => {
    const listedNames = instructions.match(/(?<=secrets:set )\w+/g);

    expect([...listedNames].sort()).toEqual([...secretNames].sort());
  });

  it.each(Object.keys(functions).filter(name => functions[name].__endpoint.scheduleTrigger))(
    'name the scheduled function %s',
    name => {
      expect(instructions).toContain(`\`${name}\``);
    },
  );

  it.each(indexes.fieldOverrides.filter(override => override.ttl))(
    'name the TTL policy of $collectionGroup',
    ({ collectionGroup }) => {
      expect(instructions).toContain(`\`${collectionGroup}\``);
    },
  );
});
