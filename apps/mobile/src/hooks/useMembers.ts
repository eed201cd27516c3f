import type { AccessEvent, MemberFile, Profile, Sale } from '@center/core/contracts';
import {
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { membersService, type DeskSale, type MemberChanges } from '@services/members.service';

import { usePagedList } from './usePagedList';
import { useStaffWrite, type StaffWrite } from './useStaffWrite';

const memberKeys = {
  search: (text: string) => ['staff', 'search', text] as const,
  file: (id: string) => ['staff', 'file', id] as const,
  entries: ['staff', 'entries'] as const,
  deletions: ['staff', 'deletions'] as const,
};

/** The member may be the very one who is working the desk. */
function useMemberWrite<Input, Output>(
  write: (input: Input) => Promise<Output>,
): StaffWrite<Input, Output> {
  return useStaffWrite(write, ['staff', 'schedule', 'access', 'profile']);
}

export function useMemberSearch(text: string): UseQueryResult<Profile[]> {
  return useQuery({
    queryKey: memberKeys.search(text),
    queryFn: () => membersService.search(text),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useMemberFile(id: string): UseQueryResult<MemberFile> {
  return useQuery({
    queryKey: memberKeys.file(id),
    queryFn: () => membersService.file(id),
    staleTime: 0,
  });
}

export function useEntries(): UseInfiniteQueryResult<AccessEvent[]> {
  return usePagedList(memberKeys.entries, membersService.entries, { gcTime: 0 });
}

export function useDeletionQueue(): UseQueryResult<Profile[]> {
  return useQuery({ queryKey: memberKeys.deletions, queryFn: membersService.deletions });
}

export function useChangeMember(id: string): StaffWrite<MemberChanges> {
  return useMemberWrite((changes) => membersService.change(id, changes));
}

export function useResetAccess(id: string): StaffWrite {
  return useMemberWrite(() => membersService.resetAccess(id));
}

export function useCheckInByHand(id: string): StaffWrite {
  return useMemberWrite(() => membersService.checkIn(id));
}

export function useEraseMember(id: string): StaffWrite {
  return useMemberWrite(() => membersService.erase(id));
}

export function useDeskSale(): StaffWrite<DeskSale, Sale> {
  return useMemberWrite(membersService.sell);
}

export function useRefund(purchaseId: string): StaffWrite {
  return useMemberWrite(() => membersService.refund(purchaseId));
}
