import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTimeZones } from '../../api/mentors';
import { SelectField } from '../../components';
import { joinDetails } from '../../utils/format';

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function buildOption({ name, utcOffset }) {
  const parts = name.replaceAll('_', ' ').split('/');
  return {
    value: name,
    label: joinDetails(...parts.reverse()),
    detail: utcOffset && `GMT${utcOffset}`,
  };
}

/** The list lacks `selectedName` while it loads, and when the phone reports an alias of a zone. */
function listOptions(zones, selectedName) {
  const hasSelectedZone = zones.some(zone => zone.name === selectedName);
  return (hasSelectedZone ? zones : [{ name: selectedName }, ...zones]).map(
    buildOption,
  );
}

export function TimeZoneField() {
  const { t } = useTranslation();
  const zones = useTimeZones().data?.items;
  const selectedName = useWatch({ name: 'timeZone' });
  const options = useMemo(
    () => listOptions(zones ?? [], selectedName),
    [zones, selectedName],
  );
  return (
    <SelectField
      name="timeZone"
      label={t('mentors.setup.timeZone')}
      hint={t('mentors.setup.timeZoneHint')}
      options={options}
    />
  );
}
