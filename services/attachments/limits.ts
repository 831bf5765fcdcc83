export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_FILE_MEGABYTES = 25;
export const MAX_IMAGE_MEGAPIXELS = 50;
export const MAX_IMAGE_EDGE_LENGTH = 2048;
