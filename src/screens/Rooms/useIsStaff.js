import { useAccount } from '../../api/account';

export function useIsStaff() {
  return useAccount().data?.roles.includes('moderator') ?? false;
}
