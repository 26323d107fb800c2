import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { FINANCE_ROUTES } from '../../utils/routes/finance';

export function EmptyQueue({ icon, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={
        <Button
          label={t('finance.showQueues')}
          onPress={() => navigation.popTo(FINANCE_ROUTES.finance)}
        />
      }
    />
  );
}
