import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import { PAGE_MARGIN } from '../../assets/theme';
import {
  Avatar,
  Card,
  IconButton,
  IconCircle,
  Text,
  Touchable,
} from '../../components';
import { SQUARE_ROUTES } from '../../utils/routes/square';

const AVATAR_SIZE = 32;

/** Opens the composer, preset to the post `type` that the feed shows. */
export function ComposerPrompt({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = useAccount();
  return (
    <Card gap={0} padding={0} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(SQUARE_ROUTES.composer, { type })}
        style={styles.prompt}
      >
        {account ? (
          <Avatar
            name={account.name}
            url={account.avatarUrl}
            size={AVATAR_SIZE}
          />
        ) : (
          <IconCircle name="account-outline" size={AVATAR_SIZE} />
        )}
        <Text color="textSecondary">{t('square.prompt')}</Text>
      </Touchable>
      <IconButton
        icon="image-outline"
        label={t('square.sharePhotos')}
        onPress={() =>
          navigation.navigate(SQUARE_ROUTES.composer, {
            type,
            shouldPickPhotos: true,
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 4,
    marginBottom: 7,
    marginHorizontal: PAGE_MARGIN,
  },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingLeft: 8,
  },
});
