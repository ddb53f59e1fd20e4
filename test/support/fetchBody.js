/** Resolves to the body of `GET path?query`, and rejects unless its status is 200. */
export async function fetchBody(client, path, query = {}) {
  return (await client.get(path).query(query).expect(200)).body;
}
