/** Logs one line per request. Headers, query and body hold secrets and positions, so none is logged. */
export function logRequest(request, response, next) {
  const startMs = performance.now();
  const { method, path, dependencies } = request;

  response.on('finish', () => {
    dependencies.logger.info(
      {
        method,
        path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
        userId: request.userId,
      },
      'Request completed',
    );
  });
  next();
}
