// The server's limits, which forms check before a request is sent.

export const MAX_NAME_LENGTH = 80;
export const MAX_TERMS_LENGTH = 4000;
export const MAX_VALIDITY_DAYS = 3650;
