/** Every API response has this header, which tells it apart from a captive portal's or proxy's. */
export const API_VERSION_HEADER = 'pipit-api-version';
