import { useTranslation } from 'react-i18next';
import { ChipBar, ChipTabs, SelectChip, ToggleChip } from '../../components';
import { listTrackOptions } from '../Assessments/tracks';

function listStatusOptions(t, statuses, counts) {
  const totalCount =
    counts && Object.values(counts).reduce((sum, count) => sum + count, 0);
  return [
    { value: undefined, label: t('common.all'), count: totalCount },
    ...statuses.map(value => ({
      value,
      label: t(`applications.statuses.${value}`),
      count: counts && (counts[value] ?? 0),
    })),
  ];
}

/** `counts` maps each status to its number of applicants, and is undefined while they load. */
export function ApplicantFilters({ workflow, counts, filters, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipTabs
        options={listStatusOptions(
          t,
          Object.keys(workflow.transitions),
          counts,
        )}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
      <ChipBar>
        <SelectChip
          label={t('applicants.badge')}
          anyLabel={t('applicants.anyBadge')}
          options={listTrackOptions()}
          value={filters.track}
          onChange={track => onChange({ ...filters, track })}
        />
        <ToggleChip
          label={t('applicants.sortByScore')}
          value={filters.sort === 'score'}
          onChange={isSelected =>
            onChange({ ...filters, sort: isSelected ? 'score' : undefined })
          }
        />
      </ChipBar>
    </>
  );
}
