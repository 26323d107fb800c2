import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Carousel,
  Column,
  RemoteImage,
  Section,
  Text,
} from '../../components';
import { SeeAllButton } from '../../components/controls/SeeAllButton';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { PostPreview } from './PostPreview';

function PortfolioTile({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [coverUrl] = post.images;
  return (
    <Card
      gap={0}
      padding={0}
      onPress={() =>
        navigation.navigate(SQUARE_ROUTES.post, { postId: post.id })
      }
      style={styles.tile}
    >
      {coverUrl ? (
        <RemoteImage url={coverUrl} variant="card" style={styles.cover} />
      ) : null}
      <Column style={styles.caption}>
        <Text variant="secondary" color="text" numberOfLines={coverUrl ? 2 : 8}>
          {post.body || t('posts.profile.photoOnly')}
        </Text>
      </Column>
    </Card>
  );
}

/** The portfolio and recent posts of `profile`, which holds the fields of the server's `getProfilePosts`. */
export function ProfilePosts({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, name, workPosts, recentPosts } = profile;

  function renderSeeAllButton(sectionTitle, type) {
    return (
      <SeeAllButton
        sectionTitle={sectionTitle}
        onPress={() =>
          navigation.navigate(SQUARE_ROUTES.memberPosts, { userId, name, type })
        }
      />
    );
  }

  return (
    <>
      {workPosts.length > 0 ? (
        <Section
          title={t('posts.profile.portfolio')}
          action={renderSeeAllButton(t('posts.profile.portfolio'), 'work')}
        >
          <Carousel>
            {workPosts.map(post => (
              <PortfolioTile key={post.id} post={post} />
            ))}
          </Carousel>
        </Section>
      ) : null}
      {recentPosts.length > 0 ? (
        <Section
          title={t('posts.profile.recent')}
          action={renderSeeAllButton(t('posts.profile.recent'))}
        >
          {recentPosts.map(post => (
            <PostPreview key={post.id} post={post} />
          ))}
        </Section>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 156 },
  cover: { height: 117 },
  caption: { padding: 10 },
});
