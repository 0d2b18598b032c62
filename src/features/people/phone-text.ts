import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** `+13125550142` as `(312) 555-0142`. A number from abroad keeps its country code. */
export function phoneText(stored: string | null): string {
  const phone = stored ? parsePhoneNumberFromString(stored) : undefined;
  return (
    phone?.format(
      phone.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL',
    ) ??
    stored ??
    ''
  );
}
