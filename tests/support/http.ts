export function sendJson(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    // A busy test process could reuse a connection just as the server's idle timeout closes it.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
}

export async function readSuccessBody(response: Response): Promise<string> {
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Request to url=${response.url} failed with status=${response.status}: ${body}`);
  }
  return body;
}

/** Uses JSON.parse, since `toStrictEqual` rejects the objects that `response.json()` creates outside Jest's realm. */
export async function postJson(url: string, body: unknown) {
  return JSON.parse(await readSuccessBody(await sendJson(url, body)));
}
