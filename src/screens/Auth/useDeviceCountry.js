import { COUNTRY_CODES } from '@dandali/common/countries.js';
import { useDeviceAdapters } from '../../providers/DeviceProvider';

/** Returns the country of the device's region setting, or null if it is not a selectable country. */
export function useDeviceCountry() {
  const countryCode = useDeviceAdapters().locale.getCountryCode();
  return COUNTRY_CODES.includes(countryCode) ? countryCode : null;
}
