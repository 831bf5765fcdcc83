import type { Schemas } from '@/services/api/types';

export type Balance = Schemas['BalanceResponse'];
export type BalanceAfter = Schemas['BalanceAfterResponse'];
export type LedgerEntry = Schemas['LedgerEntryResponse'];
