import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../assets/theme';
import { Card, Icon, ListRow } from '../../components';
import { usePreferences } from '../../providers/PreferencesProvider';
import { PostImages } from './PostImages';

// Shared by all rows, so that images stay shown after their row is recycled and on the post's own screen.
const loadedPostIds = new Set();

/** PostImages, which the data saver replaces with a button until the member presses it. */
export function DeferredPostImages({ post }) {
  const { t } = useTranslation();
  const { isDataSaverOn } = usePreferences();
  const [pressedPostId, setPressedPostId] = useState(null);
  const count = post.images.length;

  if (
    !isDataSaverOn ||
    post.id === pressedPostId ||
    loadedPostIds.has(post.id)
  ) {
    return <PostImages post={post} />;
  }

  function handlePress() {
    loadedPostIds.add(post.id);
    setPressedPostId(post.id);
  }

  return (
    <Card padding={0} style={styles.placeholder}>
      <ListRow
        icon={count === 1 ? 'image-outline' : 'image-multiple-outline'}
        title={t('dataSaver.showPhotos', { count })}
        subtitle={t('dataSaver.showPhotosHint')}
        trailing={<Icon name="tray-arrow-down" color="primary" />}
        hasChevron={false}
        onPress={handlePress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { marginTop: 12, marginHorizontal: PAGE_MARGIN },
});
