/** Returns the code, message and field errors of a call that must be refused. */
export async function getRefusal(call) {
  const error = await call.then(
    (result) => {
      throw new Error(`Expected a refusal, but the call returned ${JSON.stringify(result)}`);
    },
    (rejection) => rejection,
  );
  return { code: error.data?.code, message: error.message, fieldErrors: error.data?.fieldErrors };
}
