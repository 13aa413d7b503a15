import type { PairedDisplay, PairingCode } from '@baytill/domain';
import { backend } from './backend';

export const displayService = backend.injectEndpoints({
  endpoints: build => ({
    // The argument is the pairing's id, so that a new pairing never shows the last one's answer.
    displayStatus: build.query<{ paired: boolean }, string | undefined>({ query: () => ({ url: '/display' }) }),
    offerPairingCode: build.mutation<PairingCode, void>({
      query: () => ({ method: 'POST', url: '/display/code', data: {} }),
    }),
    unpairDisplay: build.mutation<unknown, void>({ query: () => ({ method: 'DELETE', url: '/display' }) }),
    pairDisplay: build.mutation<PairedDisplay, string>({
      query: code => ({ method: 'POST', url: '/display/pair', data: { code }, token: '' }),
    }),
  }),
});

export const { useDisplayStatusQuery, useOfferPairingCodeMutation, useUnpairDisplayMutation } = displayService;
