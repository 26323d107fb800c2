import { POST_BODY_LENGTH } from '@dandali/common/posts.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import {
  Avatar,
  Column,
  describeMember,
  Row,
  Text,
  TextField,
} from '../../components';
import { PostTypeTag } from './PostTypeTag';

/** The text of a post of `type`, under the author row that it will have in the feed. */
export function PostBodyField({ type, autoFocus }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  return (
    <Column>
      {account ? (
        <Row gap={12}>
          <Avatar name={account.name} url={account.avatarUrl} />
          <Column flex={1}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {account.name}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {describeMember(account)}
            </Text>
          </Column>
          <PostTypeTag type={type} />
        </Row>
      ) : null}
      <TextField
        name="body"
        aria-label={t('composer.bodyLabel')}
        placeholder={t(`composer.placeholders.${type}`)}
        length={POST_BODY_LENGTH}
        multiline
        autoFocus={autoFocus}
        style={styles.input}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 128,
    paddingHorizontal: 0,
    borderWidth: 0,
    borderRadius: 0,
    fontSize: 17,
    lineHeight: 24,
  },
});
