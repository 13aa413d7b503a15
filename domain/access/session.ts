import type { Role, Shop } from '../records';

export interface Account {
  id: string;
  authSubject: string;
  shopId: string;
  role: Role;
  name: string;
  email: string;
}

export interface SignInReply {
  token: string;
  user: Account;
  shop: Shop;
  device: { prefix: string };
  serverTime: string;
}

/** A socket's close code for a credential that is wrong or has ended. */
export const SIGNED_OUT = 4401;
