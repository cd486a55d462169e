import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

async function main(): Promise<void> {
  const outputDirectory = path.resolve(__dirname, '../functions/dist');
  const buildContext = await bundleFunctions(outputDirectory);
  await buildContext.dispose();
  console.log(`Built the functions in ${outputDirectory}`);
}

void main();
