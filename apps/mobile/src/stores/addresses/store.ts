import { type Address, type AddressInput, addressSchema } from '@cpr-alert/core';

import { deleteAddress, getAddresses, postAddress, putAddress } from '@/api/account';
import { createCachedStore } from '@/stores/common/cached-store';

export const useAddressesStore = createCachedStore({
  key: 'addresses',
  schema: addressSchema.array(),
  load: getAddresses,
  actions: (put, current) => {
    const allBut = (id: string): Address[] => current()?.filter((address) => address.id !== id) ?? [];
    return {
      async add(input: AddressInput): Promise<Address> {
        const added = await postAddress(input);
        put([...allBut(added.id), added]);
        return added;
      },
      async update(id: string, input: AddressInput): Promise<Address> {
        const updated = await putAddress(id, input);
        put(current()?.map((address) => (address.id === id ? updated : address)) ?? [updated]);
        return updated;
      },
      async remove(id: string): Promise<void> {
        await deleteAddress(id);
        put(allBut(id));
      },
    };
  },
});
