/**
 * Shows `watch` each request that a Firestore client sends, as gRPC sees it. `watch` may return a
 * function, which is then shown each response to that request. Call it before the client's first use.
 *
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {(sent: { method: string, request: object, bytes: number }) =>
 *   void | ((received: { response: object, bytes: number }) => void)} watch
 */
export const watchTraffic = (firestore, watch) =>
  firestore.settings({
    'grpc.callInvocationTransformer': (call) => {
      const { path, requestSerialize, responseDeserialize } = call.methodDefinition;
      let watchResponse;
      const methodDefinition = {
        ...call.methodDefinition,
        requestSerialize: (request) => {
          const encoded = requestSerialize(request);
          watchResponse = watch({ method: path.split('/').at(-1), request, bytes: encoded.length });
          return encoded;
        },
        responseDeserialize: (encoded) => {
          const response = responseDeserialize(encoded);
          watchResponse?.({ response, bytes: encoded.length });
          return response;
        },
      };
      return { ...call, methodDefinition };
    },
  });
