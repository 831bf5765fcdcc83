import type { Schemas } from '@/services/api/types';
import type { RequestCategory } from '@/services/requests/types';

export type ApprovalStep = Schemas['ApprovalStepResponse'];
export type RouteStep = Schemas['RouteStepResponse'];

export interface ApprovalFilter {
  status: 'pending' | 'approved' | 'rejected';
  category: RequestCategory | 'all';
}

export interface Decision {
  action: 'approve' | 'reject';
  comment?: string;
}
