import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from './ListRow';
import { Tag } from './Tag';

/** A ListRow that opens `route`. A positive `count` shows as a tag, with the text of the key `countKey`. */
export function RouteRow({ route, params, count, countKey, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      trailing={
        count > 0 ? <Tag tone="warning" label={t(countKey, { count })} /> : null
      }
      onPress={() => navigation.navigate(route, params)}
      {...props}
    />
  );
}
