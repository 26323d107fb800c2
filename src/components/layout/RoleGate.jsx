import { useAccount, useEnableRole } from '../../api/account';
import { Button } from '../controls/Button';
import { showErrorToast } from '../overlays/toast';
import { ActionBar } from './ActionBar';
import { DetailScreen } from './DetailScreen';
import { Header } from './Header';
import { RoleIntroduction } from './RoleIntroduction';

/** Renders `children` for a member who has `roleName`, and otherwise a screen that offers to enable it. */
export function RoleGate({
  roleName,
  icon,
  title,
  message,
  actionLabel,
  children,
}) {
  const accountQuery = useAccount();
  const enableRole = useEnableRole();
  if (accountQuery.data?.roles.includes(roleName)) {
    return children;
  }
  const action = (
    <Button
      label={actionLabel}
      requiresNetwork
      isLoading={enableRole.isPending}
      onPress={() => enableRole.mutate(roleName, { onError: showErrorToast })}
    />
  );
  return (
    <DetailScreen
      query={accountQuery}
      header={<Header />}
      renderContent={() => (
        <RoleIntroduction
          roleName={roleName}
          icon={icon}
          title={title}
          message={message}
        />
      )}
      renderFooter={() => <ActionBar>{action}</ActionBar>}
    />
  );
}
