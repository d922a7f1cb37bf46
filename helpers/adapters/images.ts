import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { RejectionError } from "@/core/common/rejection";
import { MAX_IMAGE_BASE64_LENGTH, type StoredImage } from "@/core/images/models/image.model";
import { createId } from "./create-id";

export interface ResizeOptions {
  /** The length of the longer side, in pixels. */
  maxSize: number;
  contentType: StoredImage["contentType"];
}

const SHRINK_FACTORS = [1, 0.7, 0.5];

/** Releases the native bitmaps at once. A decoded camera photo takes about 50 MB until it is garbage-collected. */
async function readRenderedImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

/** Scales the image at `uri` down until it fits in a document. */
export async function resizeImage(
  uri: string,
  { maxSize, contentType }: ResizeOptions,
): Promise<StoredImage> {
  const original = await readRenderedImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({
    width,
    height,
  })).catch(() => {
    throw new RejectionError("common.unreadableImage");
  });
  const format = contentType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const scale = Math.min(1, maxSize / Math.max(original.width, original.height));
  for (const factor of SHRINK_FACTORS) {
    const width = Math.max(1, Math.round(original.width * scale * factor));
    const { base64 } = await readRenderedImage(ImageManipulator.manipulate(uri).resize({ width }), (image) =>
      image.saveAsync({ format, compress: 0.7, base64: true }),
    );
    if (base64 && base64.length <= MAX_IMAGE_BASE64_LENGTH) return { id: createId(), contentType, base64 };
  }
  throw new RejectionError("common.payloadTooLarge");
}

/** Opens the system photo picker, which needs no permission. Resolves with `null` if the user cancels. */
export async function pickImage(options: ResizeOptions): Promise<StoredImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  return assets?.[0] ? resizeImage(assets[0].uri, options) : null;
}

export function getImageDataUri({ contentType, base64 }: StoredImage): string {
  return `data:${contentType};base64,${base64}`;
}
