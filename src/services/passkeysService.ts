import type { NewPasskey, PasskeyChallenge, PasskeyList, PasskeyOffer } from '@baytill/domain';
import { backend } from './backend';

export const {
  useListPasskeysQuery,
  useOfferPasskeyMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  usePasskeyChallengeMutation,
} = backend.enhanceEndpoints({ addTagTypes: ['Passkeys'] }).injectEndpoints({
  endpoints: build => ({
    listPasskeys: build.query<PasskeyList, void>({ query: () => ({ url: '/passkeys' }), providesTags: ['Passkeys'] }),
    offerPasskey: build.mutation<PasskeyOffer, void>({
      query: () => ({ method: 'POST', url: '/passkeys/options', data: {} }),
    }),
    addPasskey: build.mutation<unknown, NewPasskey>({
      query: data => ({ method: 'POST', url: '/passkeys', data }),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', url: `/passkeys/${id}` }),
      invalidatesTags: ['Passkeys'],
    }),
    passkeyChallenge: build.mutation<PasskeyChallenge, void>({
      query: () => ({ method: 'POST', url: '/auth/challenge', data: {}, token: '' }),
    }),
  }),
});
