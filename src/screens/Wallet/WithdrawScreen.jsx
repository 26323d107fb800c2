import {
  createWithdrawalFormSchema,
  MIN_WITHDRAWAL_COINS,
} from '@dandali/common/withdrawals.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateWithdrawal, useWithdrawals } from '../../api/wallet';
import {
  Button,
  Card,
  Column,
  EditorLoader,
  FormScreen,
  FormSection,
  ProgressBar,
  showToast,
  Text,
  TextField,
  useApiForm,
  useConfirm,
} from '../../components';
import { AmountHero } from '../../components/money/AmountHero';
import { CoinField } from '../../components/money/CoinField';
import { useCoinValueFormatter } from '../../components/money/useCoinValueFormatter';
import { formatCoins } from '../../utils/money';
import { WALLET_ROUTES } from '../../utils/routes/wallet';

function AvailableBalance({ balance, onUseAll }) {
  const { t } = useTranslation();
  const formatCoinValue = useCoinValueFormatter();
  const missingCoins = MIN_WITHDRAWAL_COINS - balance;
  return (
    <AmountHero
      label={t('withdraw.available')}
      amount={formatCoins(balance)}
      caption={formatCoinValue(balance)}
    >
      {missingCoins > 0 ? (
        <Column gap={8}>
          <ProgressBar
            label={t('withdraw.progress')}
            progress={balance / MIN_WITHDRAWAL_COINS}
            color="coin"
            trackColor="heroHighlight"
          />
          <Text variant="secondary" color="onHero" isCentered>
            {t('withdraw.missing', { count: missingCoins })}
          </Text>
        </Column>
      ) : (
        <Button
          variant="heroTonal"
          isCompact
          label={t('withdraw.useAll')}
          onPress={onUseAll}
        />
      )}
    </AmountHero>
  );
}

// `balance` is fixed when the form opens. After a lost reply the live balance is already lower, and would block the retry.
function WithdrawForm({ balance, previousWithdrawal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const schema = createWithdrawalFormSchema(balance);
  const form = useApiForm({
    schema,
    defaultValues: {
      coins: null,
      bankName: previousWithdrawal?.bankName ?? '',
      accountNumber: previousWithdrawal?.accountNumber ?? '',
      accountName: previousWithdrawal?.accountName ?? '',
    },
    onSubmit: useCreateWithdrawal().mutateAsync,
    onSuccess({ id }) {
      navigation.replace(WALLET_ROUTES.withdrawal, { withdrawalId: id });
      showToast(t('withdraw.requested'));
    },
  });

  function confirmWithdrawal(values) {
    return requestConfirmation({
      title: t('withdraw.confirm.title', values),
      message: t('withdraw.confirm.message', values),
      confirmLabel: t('withdraw.confirm.action'),
    });
  }

  // Submitting invalid values sends nothing and shows the errors at their fields.
  async function confirmAndSubmit() {
    const { success, data } = schema.safeParse(form.methods.getValues());
    if (!success || (await confirmWithdrawal(data))) {
      await form.submitForm();
    }
  }

  function handleUseAll() {
    form.methods.setValue('coins', balance, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      form={{ ...form, submitForm: confirmAndSubmit }}
      title={t('wallet.withdraw')}
      submitLabel={t('withdraw.submit')}
    >
      <AvailableBalance balance={balance} onUseAll={handleUseAll} />
      <Card>
        <CoinField
          name="coins"
          label={t('withdraw.coins')}
          placeholder={t('withdraw.coinsPlaceholder', {
            min: MIN_WITHDRAWAL_COINS,
          })}
          nextField="bankName"
        />
      </Card>
      <FormSection
        icon="bank-outline"
        title={t('withdrawals.details')}
        description={t('withdraw.privacy')}
      >
        <TextField
          name="bankName"
          label={t('withdrawals.bankName')}
          autoCapitalize="words"
          autoCorrect={false}
          nextField="accountNumber"
        />
        <TextField
          name="accountNumber"
          label={t('withdrawals.accountNumber')}
          hint={t('withdraw.accountNumberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="accountName"
        />
        <TextField
          name="accountName"
          label={t('withdrawals.accountName')}
          hint={t('withdraw.accountNameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
      </FormSection>
    </FormScreen>
  );
}

export function WithdrawScreen() {
  const { t } = useTranslation();
  return (
    <EditorLoader
      query={useWithdrawals()}
      title={t('wallet.withdraw')}
      renderEditor={({ pages: [{ balance, items }] }) => (
        <WithdrawForm balance={balance} previousWithdrawal={items[0]} />
      )}
    />
  );
}
