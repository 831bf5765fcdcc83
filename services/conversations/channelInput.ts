import { ApiError } from '@/services/api/errors';

export const MAX_CHANNEL_TITLE_LENGTH = 80;
export const MAX_CHANNEL_DESCRIPTION_LENGTH = 250;

export interface ChannelInput {
  title: string;
  description: string;
  isPrivate: boolean;
  isAnnouncement: boolean;
}

/** Returns what to tell the user about an invalid `title`. The server drops a leading `#`. */
export function validateChannelTitle(title: string): string | undefined {
  return /^[#\s]*$/.test(title) ? 'Enter a name for the channel.' : undefined;
}

export function isTitleTakenError(error: unknown): boolean {
  return error instanceof ApiError && error.details.reason === 'title_taken';
}
