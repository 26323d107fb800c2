import {
  CONTACT_PREFERENCES,
  ENQUIRY_MESSAGE_LENGTH,
  enquirySchema,
} from '@dandali/common/enquiries.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useCreateEnquiry } from '../../api/enquiries';
import {
  Button,
  ChoiceField,
  FormSheet,
  PhoneField,
  showToast,
  TextField,
  useApiForm,
  useSheet,
} from '../../components';
import { useDeviceAdapters } from '../../providers/DeviceProvider';
import { BUSINESS_ROUTES } from '../../utils/routes/businesses';

function ContactFields({ businessName }) {
  const { t } = useTranslation();
  const contactPreference = useWatch({ name: 'contactPreference' });
  return (
    <>
      <ChoiceField
        name="contactPreference"
        label={t('enquiries.form.contactPreference')}
        hint={
          contactPreference === 'chat' ? t('enquiries.form.chatHint') : null
        }
        options={CONTACT_PREFERENCES.map(value => ({
          value,
          label: t(`enquiries.contactPreferences.${value}`),
        }))}
      />
      {contactPreference === 'phone' ? (
        <PhoneField
          name="phone"
          countryName="country"
          label={t('enquiries.form.phone')}
          hint={t('enquiries.form.phoneHint', { businessName })}
        />
      ) : null}
      {contactPreference === 'email' ? (
        <TextField
          name="email"
          label={t('enquiries.form.email')}
          hint={t('enquiries.form.emailHint', { businessName })}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
    </>
  );
}

function EnquirySheet({ sheet, account, business, listing, onSent }) {
  const { t } = useTranslation();
  const createEnquiry = useCreateEnquiry(business.id);
  const form = useApiForm({
    schema: enquirySchema,
    defaultValues: {
      listingId: listing?.id,
      message: '',
      contactPreference: 'chat',
      country: account.country,
      phone: account.phone ?? '',
      email: account.email ?? '',
    },
    onSubmit: createEnquiry.mutateAsync,
    onSuccess: onSent,
  });
  return (
    <FormSheet
      sheet={sheet}
      form={form}
      title={t('enquiries.form.title', { businessName: business.name })}
      subtitle={listing?.title}
      submitLabel={t('enquiries.form.send')}
    >
      <TextField
        name="message"
        label={t('enquiries.form.message')}
        placeholder={t('enquiries.form.messagePlaceholder')}
        length={ENQUIRY_MESSAGE_LENGTH}
        multiline
      />
      <ContactFields businessName={business.name} />
    </FormSheet>
  );
}

/** Opens the form of an enquiry to `business`, optionally about `listing`. Other props go to Button. */
export function EnquireButton({ business, listing, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useDeviceAdapters();
  const account = useAccount().data;
  const sheet = useSheet();
  const [sentCount, setSentCount] = useState(0);

  async function handleSent(enquiry) {
    await sheet.close();
    setSentCount(sentCount + 1);
    navigation.navigate(BUSINESS_ROUTES.enquiry, { enquiryId: enquiry.id });
    showToast(t('enquiries.form.sent'));
    await permissions.requestPermission('notifications');
  }

  return (
    <>
      <Button
        icon="message-text-outline"
        label={t('enquiries.enquire')}
        requiresNetwork
        isDisabled={!account}
        onPress={sheet.open}
        {...props}
      />
      {account ? (
        <EnquirySheet
          // Remounting gives the next enquiry an empty form and a new idempotency key.
          key={`${listing?.id ?? business.id}:${sentCount}`}
          sheet={sheet}
          account={account}
          business={business}
          listing={listing}
          onSent={handleSent}
        />
      ) : null}
    </>
  );
}
