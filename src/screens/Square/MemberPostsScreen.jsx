import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../api/context';
import { useMemberPosts } from '../../api/posts';
import { Button, EmptyState, Header, Screen } from '../../components';
import { SQUARE_ROUTES } from '../../utils/routes/square';
import { PostList, PostTypeTabs } from './PostList';

/** All posts of one member. Without params it shows those of the signed-in member. */
export function MemberPostsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const ownUserId = useUserId();
  const { userId = ownUserId, name, type: initialType } = route.params ?? {};
  const [type, setType] = useState(initialType);
  const query = useMemberPosts({ authorId: userId, type });
  const isOwn = userId === ownUserId;

  const header = isOwn ? (
    <Header title={t('posts.member.ownTitle')} />
  ) : (
    <Header title={t('posts.member.title')} subtitle={name} />
  );
  const composeButton = (
    <Button
      label={t('posts.member.action')}
      onPress={() => navigation.navigate(SQUARE_ROUTES.composer, { type })}
    />
  );
  return (
    <Screen header={header} query={query}>
      <PostTypeTabs value={type} onChange={setType} />
      <PostList
        query={query}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('posts.member.emptyTitle')}
            message={
              isOwn
                ? t('posts.member.ownEmptyMessage')
                : t('posts.member.emptyMessage', { name })
            }
            action={isOwn ? composeButton : null}
          />
        }
      />
    </Screen>
  );
}
