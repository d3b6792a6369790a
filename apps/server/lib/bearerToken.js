/** Returns the token in the Authorization header of `request`, or undefined. */
export function readBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
