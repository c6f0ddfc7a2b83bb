export const MAX_PHOTO_MEGABYTE_COUNT = 15;
export const MAX_PHOTO_BYTE_COUNT = MAX_PHOTO_MEGABYTE_COUNT * 1024 ** 2;
export const MEDIA_QUOTA_GIGABYTE_COUNT = 2;
export const MEDIA_QUOTA_BYTE_COUNT = MEDIA_QUOTA_GIGABYTE_COUNT * 1024 ** 3;

/** The longest edge in pixels of each stored variant of a photo. */
export const PHOTO_EDGE_LENGTHS = { full: 2048, thumbnail: 720 };

/** How long a photo without a parent is kept, so that an Undo made offline still finds it. */
export const UNREFERENCED_MEDIA_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
