import type { Schemas } from '@/services/api/types';

export type EmployeeRequest = Schemas['EmployeeRequestResponse'];
export type RequestCategory = Schemas['RequestCategory'];
export type RequestStatus = Schemas['RequestStatus'];
export type RequestType = Schemas['RequestTypeResponse'];

export type RequestFormContext = Schemas['RequestFormResponse'];
export type RequestFormType = Schemas['RequestFormType'];
export type BookedRequest = Schemas['BookedRequest'];
