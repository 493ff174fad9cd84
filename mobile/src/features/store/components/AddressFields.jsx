import { TextField } from '@/shared/components';

const ADDRESS_FIELDS = {
  name: { label: 'Full name', autoComplete: 'name' },
  line1: { label: 'Address', autoComplete: 'street-address' },
  city: { label: 'City', textContentType: 'addressCity' },
  postcode: { label: 'Postcode', autoComplete: 'postal-code', autoCapitalize: 'characters' },
  country: { label: 'Country', autoComplete: 'country' },
};

export function AddressFields({ form }) {
  return Object.entries(ADDRESS_FIELDS).map(([name, input]) => (
    <TextField key={name} autoCapitalize="words" autoCorrect={false} {...input} {...form.field(name)} />
  ));
}
