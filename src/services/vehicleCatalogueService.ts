import type { KeyValueStore } from '../devices/KeyValueStore';
import { keepList, readKeptList } from '../storage/keptLists';
import { backend } from './backend';

export const MAKES_URL = '/catalogue/makes';
export const modelsUrl = (make: string) => `/catalogue/models?make=${encodeURIComponent(make)}`;

const storeIn = (extra: unknown) => (extra as { deviceStore: KeyValueStore }).deviceStore;

const vehicleCatalogueService = backend.injectEndpoints({
  endpoints: build => ({
    catalogueList: build.query<string[], string>({
      query: url => ({ url }),
      // A list that could not be fetched or kept costs only some typing.
      onQueryStarted: (url, { queryFulfilled, extra }) =>
        queryFulfilled.then(({ data }) => keepList(storeIn(extra), url, data)).catch(() => {}),
    }),
    keptCatalogueList: build.query<string[], string>({
      queryFn: async (url, { extra }) => ({ data: await readKeptList(storeIn(extra), url) }),
    }),
  }),
});

export const { useCatalogueListQuery, useKeptCatalogueListQuery } = vehicleCatalogueService;
