import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipBar,
  Column,
  CountryChip,
  IconButton,
  ListGroup,
  Row,
  SelectChip,
  Sheet,
  SwitchRow,
  Text,
  ToggleChip,
  useSheet,
} from '../../components';
import { listJobTypeOptions } from './jobTypes';

// An inactive filter is undefined, so that it appears in neither the query string nor the query key.
function createFilterSetter(filters, onChange) {
  return (name, value) => onChange({ ...filters, [name]: value || undefined });
}

export function JobFilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const setFilter = createFilterSetter(filters, onChange);
  return (
    <ChipBar>
      <ToggleChip
        label={t('jobs.remote')}
        value={filters.remote}
        onChange={value => setFilter('remote', value)}
      />
      <CountryChip
        value={filters.country}
        onChange={value => setFilter('country', value)}
      />
      <SelectChip
        label={t('jobs.filters.type')}
        anyLabel={t('jobs.filters.anyType')}
        options={listJobTypeOptions(t)}
        value={filters.type}
        onChange={value => setFilter('type', value)}
      />
      <ToggleChip
        label={t('jobs.filters.saved')}
        value={filters.saved}
        onChange={value => setFilter('saved', value)}
      />
    </ChipBar>
  );
}

/** Opens all filters in one sheet, including the chips that a narrow screen scrolls out of view. */
export function JobFilterButton({ filters, onChange }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const setFilter = createFilterSetter(filters, onChange);
  const hasFilters = Object.values(filters).some(Boolean);
  const footer = (
    <Row>
      <Button
        variant="tonal"
        flex={1}
        label={t('jobs.filters.reset')}
        isDisabled={!hasFilters}
        onPress={() => onChange({})}
      />
      <Button
        flex={1}
        label={t('jobs.filters.showJobs')}
        onPress={sheet.close}
      />
    </Row>
  );
  return (
    <>
      <IconButton
        isOutlined
        icon="tune-variant"
        color={hasFilters ? 'primary' : 'textSecondary'}
        label={t('jobs.filters.title')}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={t('jobs.filters.title')} footer={footer}>
        <ListGroup>
          <SwitchRow
            icon="earth"
            title={t('jobs.filters.remoteOnly')}
            value={Boolean(filters.remote)}
            onChange={value => setFilter('remote', value)}
          />
          <SwitchRow
            icon="bookmark-outline"
            title={t('jobs.filters.savedOnly')}
            value={Boolean(filters.saved)}
            onChange={value => setFilter('saved', value)}
          />
        </ListGroup>
        <Column>
          <Text variant="label">{t('jobs.jobType')}</Text>
          <Row canWrap>
            {listJobTypeOptions(t).map(({ value, label }) => (
              <ToggleChip
                key={value}
                label={label}
                value={filters.type === value}
                onChange={isSelected => setFilter('type', isSelected && value)}
              />
            ))}
          </Row>
        </Column>
        <Column align="flex-start">
          <Text variant="label">{t('jobs.filters.location')}</Text>
          <CountryChip
            value={filters.country}
            onChange={value => setFilter('country', value)}
          />
        </Column>
      </Sheet>
    </>
  );
}
