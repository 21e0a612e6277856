export const THEME_IMAGE_SIZE = { width: 1080, height: 1920 };

/** What the gallery decodes instead of the full image: 9% of its pixels. */
export const THUMBNAIL_SIZE = { width: 324, height: 576 };

/** The resolution at which an image's brightness is measured. One pixel is about the size of a small letter. */
export const MEASUREMENT_SIZE = { width: 36, height: 64 };
