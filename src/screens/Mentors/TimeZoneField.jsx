import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTimeZones } from '../../api/mentors';
import { SelectField } from '../../components';
import { joinDetails } from '../../utils/format';

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function buildOption(t, { name, utcOffset }) {
  const [region, ...locationNames] = name.replaceAll('_', ' ').split('/');
  const regionName = t(`timeZoneRegions.${region}`, { defaultValue: region });
  return {
    value: name,
    label: joinDetails(...locationNames.reverse(), regionName),
    detail: utcOffset && `GMT${utcOffset}`,
  };
}

/** The list lacks `selectedName` while it loads, and when the phone reports an alias of a zone. */
function listOptions(t, zones, selectedName) {
  const hasSelectedZone = zones.some(zone => zone.name === selectedName);
  return (hasSelectedZone ? zones : [{ name: selectedName }, ...zones]).map(
    zone => buildOption(t, zone),
  );
}

export function TimeZoneField() {
  const { t } = useTranslation();
  const [hasOpened, setHasOpened] = useState(false);
  const zones = useTimeZones({ isEnabled: hasOpened }).data?.items;
  const selectedName = useWatch({ name: 'timeZone' });
  const options = useMemo(
    () => listOptions(t, zones ?? [], selectedName),
    [t, zones, selectedName],
  );
  return (
    <SelectField
      name="timeZone"
      label={t('mentors.setup.timeZone')}
      hint={t('mentors.setup.timeZoneHint')}
      options={options}
      onOpen={() => setHasOpened(true)}
    />
  );
}
