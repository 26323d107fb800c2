import { formatPhoneNumber } from '@dandali/common/phone.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { PAGE_MARGIN, TOUCH_TARGET } from '../../assets/theme';
import {
  Column,
  IconButton,
  IconCircle,
  Row,
  Text,
  Touchable,
  useCopyText,
} from '../../components';
import { SHOP_ROUTES } from '../../utils/routes/shop';
import { ListingThumbnail } from '../Shop/ListingImage';

const NO_BREAK_SPACE = '\u00a0';
const CONTACT_METHODS = {
  phone: { icon: 'phone-outline', urlScheme: 'tel' },
  email: { icon: 'email-outline', urlScheme: 'mailto' },
};

function ContactButton({ contactPreference, contactDetail }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { icon, urlScheme } = CONTACT_METHODS[contactPreference];

  async function handlePress() {
    try {
      await Linking.openURL(`${urlScheme}:${contactDetail}`);
    } catch {
      copyText(contactDetail, t('enquiries.contact.copied'));
    }
  }

  return (
    <IconButton
      isOutlined
      icon={icon}
      label={t(`enquiries.contact.actions.${contactPreference}`)}
      onPress={handlePress}
    />
  );
}

function describeContact(t, { contactPreference, contactDetail }, isSender) {
  const values = {
    contactDetail:
      contactPreference === 'phone'
        ? formatPhoneNumber(contactDetail).replace(/ /g, NO_BREAK_SPACE)
        : contactDetail,
  };
  return isSender
    ? t(`enquiries.contact.sent.${contactPreference}`, values)
    : t(`enquiries.contact.received.${contactPreference}`, values);
}

/** The bar above the messages: the listing, if any, and how the sender asked to be contacted. */
export function EnquirySubject({ enquiry, isSender }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { listing, contactPreference, contactDetail } = enquiry;
  const labels = (
    <Column flex={1}>
      <Text variant="bodyStrong" numberOfLines={1}>
        {listing?.title ?? t('enquiries.general')}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {describeContact(t, enquiry, isSender)}
      </Text>
    </Column>
  );
  return (
    <Row style={styles.bar}>
      {listing ? (
        <Touchable
          onPress={() =>
            navigation.navigate(SHOP_ROUTES.detail, { listingId: listing.id })
          }
          style={styles.subject}
        >
          <ListingThumbnail listing={listing} size={TOUCH_TARGET} />
          {labels}
        </Touchable>
      ) : (
        <Row style={styles.subject}>
          <IconCircle name="storefront-outline" size={TOUCH_TARGET} />
          {labels}
        </Row>
      )}
      {contactDetail && !isSender ? (
        <ContactButton
          contactPreference={contactPreference}
          contactDetail={contactDetail}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, paddingBottom: 10, paddingHorizontal: PAGE_MARGIN },
  subject: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
