import { getAdminUrl } from '../environment';
import { postJson } from '../http';
import type { AdminOperations } from './adminOperations';

export async function callAdmin<Name extends keyof AdminOperations>(
  name: Name,
  ...parameters: Parameters<AdminOperations[Name]>
) {
  const { result } = await postJson(getAdminUrl(), { name, parameters });
  return result as Awaited<ReturnType<AdminOperations[Name]>>;
}
