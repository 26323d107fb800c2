import { useAccount } from './account';
import { useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { ALL_QUERIES_KEY } from './safety';

export const MODERATION_KEY = ['moderation'];

// Several staff work on each queue, and reported private messages must not be stored on the phone.
const QUERY_OPTIONS = { staleTime: 0, meta: { isTransient: true } };

export function useIsStaff() {
  return useAccount().data?.roles.includes('moderator') ?? false;
}

function useModerationList(path) {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: [...MODERATION_KEY, path],
    path,
  });
}

function useModerationDetail(path) {
  return useApiQuery({
    ...QUERY_OPTIONS,
    queryKey: [...MODERATION_KEY, path],
    path,
  });
}

function useDecision(path) {
  return useApiMutation({
    sendRequest: (client, values) => client.post(path, values),
    invalidatedKeys: [ALL_QUERIES_KEY],
  });
}

export function useOpenCases() {
  return useModerationList('/staff/reports');
}

export function useVerificationQueue() {
  return useModerationList('/staff/programmes');
}

export function useSuspendedMembers() {
  return useModerationList('/staff/suspended-members');
}

export function useStaffActions() {
  return useModerationList('/staff/actions');
}

export function useMemberRecord(userId) {
  return useModerationList(`/staff/members/${userId}`);
}

export function useReportCase({ targetType, targetId }) {
  return useModerationDetail(`/staff/reports/${targetType}/${targetId}`);
}

export function useProgrammeReview(programmeId) {
  return useModerationDetail(`/programmes/${programmeId}`);
}

export function useDecideCase({ targetType, targetId }) {
  return useDecision(`/staff/reports/${targetType}/${targetId}/decide`);
}

export function useDecideVerification(programmeId) {
  return useDecision(`/staff/programmes/${programmeId}/verify`);
}

/** `action` is 'suspend' or 'reinstate'. */
export function useDecideSuspension(userId, action) {
  return useDecision(`/staff/members/${userId}/${action}`);
}
