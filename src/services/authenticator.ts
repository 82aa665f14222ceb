export type AuthenticatorServices = object;
