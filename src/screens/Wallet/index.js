import { WALLET_ROUTES } from '../../utils/routes/wallet';
import { WalletScreen } from './WalletScreen';

export const WALLET_SCREENS = { [WALLET_ROUTES.wallet]: () => WalletScreen };
