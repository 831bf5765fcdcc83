/** Resolves to the body of an `ApiClient` call. A call that returns 204 needs only `await`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('Expected a response body, received none');
  return data;
}
