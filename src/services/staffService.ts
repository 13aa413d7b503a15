import type { StaffDetails, StaffMember } from '@baytill/domain';
import { backend } from './backend';

export const { useListStaffQuery, useAddStaffMutation, useEditStaffMutation, useRemoveStaffMutation } = backend
  .enhanceEndpoints({ addTagTypes: ['Staff'] })
  .injectEndpoints({
    endpoints: build => ({
      listStaff: build.query<StaffMember[], void>({ query: () => ({ url: '/staff' }), providesTags: ['Staff'] }),
      addStaff: build.mutation<StaffMember, StaffDetails>({
        query: data => ({ method: 'POST', url: '/staff', data }),
        invalidatesTags: ['Staff'],
      }),
      editStaff: build.mutation<StaffMember, Omit<StaffMember, 'email'>>({
        query: ({ id, name, role }) => ({ method: 'PATCH', url: `/staff/${id}`, data: { name, role } }),
        invalidatesTags: ['Staff'],
      }),
      removeStaff: build.mutation<unknown, string>({
        query: id => ({ method: 'DELETE', url: `/staff/${id}` }),
        invalidatesTags: ['Staff'],
      }),
    }),
  });
