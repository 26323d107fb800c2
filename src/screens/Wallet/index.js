import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { EarningsScreen } from './EarningsScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawalScreen } from './WithdrawalScreen';
import { WithdrawalsScreen } from './WithdrawalsScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const WALLET_SCREENS = {
  [WALLET_ROUTES.wallet]: () => WalletScreen,
  [WALLET_ROUTES.earnings]: () => EarningsScreen,
  [WALLET_ROUTES.withdraw]: () => WithdrawScreen,
  [WALLET_ROUTES.withdrawals]: () => WithdrawalsScreen,
  [WALLET_ROUTES.withdrawal]: () => WithdrawalScreen,
};
