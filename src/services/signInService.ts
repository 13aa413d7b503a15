import type { PasskeyAssertion, SignInReply } from '@baytill/domain';
import { backend } from './backend';

/** What proves who is signing in. */
export type Proof = { email: string; passcode: string } | { assertion: PasskeyAssertion };

type VerifyBody = Proof & { device: { id: string; installationId: string; name: string } };

export const signInService = backend.injectEndpoints({
  endpoints: build => ({
    reachServer: build.query<unknown, void>({ query: () => ({ url: '/health', token: '' }) }),
    requestPasscode: build.mutation<unknown, { email: string; installationId: string }>({
      query: data => ({ method: 'POST', url: '/auth/start', data, token: '' }),
    }),
    verify: build.mutation<SignInReply, VerifyBody>({
      query: data => ({ method: 'POST', url: '/auth/verify', data, token: '' }),
    }),
  }),
});

export const { useReachServerQuery } = signInService;
