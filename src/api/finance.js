import { ACCOUNT_KEY } from './account';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';

export const FINANCE_KEY = ['finance'];

// Several staff work on each queue, and other members' bank details must not be stored on the phone.
const QUERY_OPTIONS = { staleTime: 0, meta: { isTransient: true } };

function useStaffList(resource, params) {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: [...FINANCE_KEY, resource],
    path: `/staff/${resource}`,
    params,
  });
}

function useStaffMutation(sendRequest) {
  return useApiMutation({ sendRequest, invalidatedKeys: [FINANCE_KEY] });
}

export function useFinanceSummary() {
  return useApiQuery({
    ...QUERY_OPTIONS,
    queryKey: [...FINANCE_KEY, 'summary'],
    path: '/staff/finance',
  });
}

export function useWithdrawalQueue(status) {
  return useStaffList('withdrawals', { status });
}

export function useWithdrawalReview(withdrawalId) {
  return useApiQuery({
    ...QUERY_OPTIONS,
    queryKey: [...FINANCE_KEY, 'withdrawal', withdrawalId],
    path: `/staff/withdrawals/${withdrawalId}`,
  });
}

export function useDecideWithdrawal(withdrawalId) {
  return useStaffMutation((client, decision) =>
    client.patch(`/staff/withdrawals/${withdrawalId}`, decision),
  );
}

export function useOpenDisputes() {
  return useStaffList('disputes');
}

export function useResolveDispute() {
  return useStaffMutation((client, { id, ...resolution }) =>
    client.post(`/staff/disputes/${id}/resolve`, resolution),
  );
}

export function useFailedRefunds() {
  return useStaffList('refunds');
}

export function useRetryRefund() {
  return useStaffMutation((client, id) =>
    client.post(`/staff/refunds/${id}/retry`, {}),
  );
}

export function useRecordManualRefund() {
  return useStaffMutation((client, { id, note }) =>
    client.post(`/staff/refunds/${id}/complete`, { note }),
  );
}

export function useExchangeRates() {
  return useStaffList('exchange-rates');
}

export function useUpdateExchangeRate() {
  return useApiMutation({
    sendRequest: (client, { currency, rateMicros }) =>
      client.put(`/staff/exchange-rates/${currency}`, { rateMicros }),
    invalidatedKeys: [ACCOUNT_KEY, FINANCE_KEY],
  });
}
