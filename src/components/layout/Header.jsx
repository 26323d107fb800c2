import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from './Flex';

/** The header of a stacked screen. `actions` holds trailing controls. */
export function Header({ title, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column flex={1} style={styles.titles}>
        {title ? (
          <Text
            variant="header"
            color="primary"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 6 },
  titles: { paddingVertical: 4, paddingHorizontal: 6 },
});
