import type { Schemas } from '@/services/api/types';

export type Absence = Schemas['AbsenceResponse'];
export type AbsenceStatus = Schemas['StatusResponse'];
export type TeamOverlap = Schemas['TeamOverlapResponse'];
