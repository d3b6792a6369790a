/** Resolves when the database answers. */
export async function checkHealth({ database }) {
  await database.queryRows('SELECT 1');
}

/** Returns which optional capabilities this deployment has. */
export function getCapabilities({ config, mailer, identityProviders, bookingProvider }) {
  return {
    hasPasswordReset: Boolean(mailer),
    socialProviders: Object.keys(identityProviders),
    hasBookingProvider: Boolean(bookingProvider),
    supportEmail: config.supportEmail,
  };
}
