import type { ShopDevice } from '@baytill/domain';
import { backend } from './backend';

export const { useListDevicesQuery, useSignOutDeviceMutation } = backend
  .enhanceEndpoints({ addTagTypes: ['Devices'] })
  .injectEndpoints({
    endpoints: build => ({
      listDevices: build.query<ShopDevice[], void>({ query: () => ({ url: '/devices' }), providesTags: ['Devices'] }),
      signOutDevice: build.mutation<unknown, string>({
        query: id => ({ method: 'POST', url: `/devices/${id}/sign-out`, data: {} }),
        invalidatesTags: ['Devices'],
      }),
    }),
  });
