/** Calls the administrator shortcuts that only the development server has. */

interface CodeOptions {
  isPreapproved?: boolean;
  isExpired?: boolean;
}

export async function postToDevServer<Result>(
  host: string,
  path: string,
  body: object,
): Promise<Result> {
  const response = await fetch(`${host}/dev${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /dev${path} failed: ${await response.text()}`);
  return response.json();
}

export async function issueEnrollmentCode(
  host: string,
  email: string,
  options: CodeOptions = {},
): Promise<string> {
  const body = { email, ...options };
  return (await postToDevServer<{ code: string }>(host, '/enrollment-codes', body)).code;
}
