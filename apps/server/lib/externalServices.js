/** Returns the optional services that `environment` configures. An absent one is null or empty. */
export function createExternalServices() {
  return { bookingProvider: null, mailer: null, identityProviders: {} };
}
