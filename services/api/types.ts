import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type ServerEvents = Schemas['ServerEvents'];
export type CurrentUser = Schemas['CurrentUserResponse'];
export type Colleague = Schemas['UserResponse'];
export type UserSummary = Pick<Schemas['UserResponse'], 'id' | 'displayName'>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
