import { PAYOUT_DELAY_HOURS } from '@dandali/common/bookings.js';
import {
  MENTOR_ABOUT_LENGTH,
  mentorProfileSchema,
} from '@dandali/common/mentors.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnMentorProfile, useUpdateMentorProfile } from '../../api/mentors';
import { usePricing } from '../../api/pricing';
import {
  Card,
  EditorLoader,
  FormScreen,
  FormSection,
  Notice,
  RoleGate,
  showToast,
  SwitchField,
  TagsField,
  TextField,
  useApiForm,
} from '../../components';
import { CoinField } from '../../components/money/CoinField';
import { CurrencyField } from '../../components/money/CurrencyField';
import { MoneyField } from '../../components/money/MoneyField';
import { ModerationNotice } from '../../components/safety/ModerationNotice';
import { DatesOffField } from './DatesOffField';
import { getDeviceTimeZone, TimeZoneField } from './TimeZoneField';
import { WeeklyHoursField } from './WeeklyHoursField';

function buildDefaultValues(profile, defaultCurrency) {
  return {
    ...profile,
    priceCoins: profile.priceCoins || null,
    priceMinor: profile.priceMinor || null,
    currency: profile.priceMinor > 0 ? profile.currency : defaultCurrency,
    timeZone: profile.timeZone ?? getDeviceTimeZone(),
  };
}

function MentorProfileForm({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { priceCurrency } = usePricing();
  const updateProfile = useUpdateMentorProfile();
  const form = useApiForm({
    schema: mentorProfileSchema,
    defaultValues: buildDefaultValues(profile, priceCurrency),
    onSubmit: updateProfile.mutateAsync,
    onSuccess({ isPaused, slots }) {
      navigation.goBack();
      showToast(
        isPaused || slots.length === 0
          ? t('mentors.setup.savedUnlisted')
          : t('mentors.setup.saved'),
      );
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('mentors.setup.title')}
      submitLabel={t('common.save')}
    >
      <ModerationNotice moderationStatus={profile.moderationStatus} />
      <FormSection
        icon="account-star-outline"
        title={t('mentors.setup.expertise')}
      >
        <TagsField
          name="topics"
          label={t('mentors.setup.topics')}
          placeholder={t('mentors.setup.topicsPlaceholder')}
        />
        <TextField
          name="about"
          label={t('mentors.setup.about')}
          placeholder={t('mentors.setup.aboutPlaceholder')}
          length={MENTOR_ABOUT_LENGTH}
          isOptional
          multiline
        />
        <SwitchField
          name="beginnerFriendly"
          label={t('mentors.beginnerFriendly')}
          hint={t('mentors.setup.beginnerHint')}
        />
      </FormSection>
      <FormSection icon="cash-multiple" title={t('mentors.setup.price')}>
        <CoinField
          name="priceCoins"
          label={t('mentors.setup.coinPrice')}
          isOptional
        />
        <MoneyField
          name="priceMinor"
          label={t('mentors.setup.cardPrice')}
          isOptional
        />
        <CurrencyField />
        <Notice
          tone="neutral"
          message={t('mentors.setup.priceHint', { hours: PAYOUT_DELAY_HOURS })}
        />
      </FormSection>
      <FormSection
        icon="calendar-clock-outline"
        title={t('mentors.setup.availability')}
      >
        <WeeklyHoursField />
        <TimeZoneField />
        <DatesOffField />
      </FormSection>
      <Card>
        <SwitchField
          name="isPaused"
          label={t('mentors.setup.pause')}
          hint={t('mentors.setup.pauseHint')}
        />
      </Card>
    </FormScreen>
  );
}

function MentorProfileEditor() {
  const { t } = useTranslation();
  return (
    <EditorLoader
      query={useOwnMentorProfile()}
      title={t('mentors.setup.title')}
      renderEditor={profile => <MentorProfileForm profile={profile} />}
    />
  );
}

export function MentorSetupScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate
      roleName="mentor"
      icon="account-star-outline"
      title={t('mentors.intro.title')}
      message={t('mentors.intro.message')}
      actionLabel={t('mentors.intro.action')}
    >
      <MentorProfileEditor />
    </RoleGate>
  );
}
