import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from './ListRow';
import { Tag } from './Tag';

/** A ListRow that opens `route`. A positive `count` replaces the chevron with a tag, which has the text of the key `countKey`. */
export function RouteRow({ route, params, count, countKey, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCount = count > 0;
  return (
    <ListRow
      trailing={
        hasCount ? <Tag tone="warning" label={t(countKey, { count })} /> : null
      }
      hasChevron={!hasCount}
      onPress={() => navigation.navigate(route, params)}
      {...props}
    />
  );
}
