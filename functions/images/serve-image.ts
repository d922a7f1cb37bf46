import type { onRequest } from "firebase-functions/https";
import { z } from "zod";
import { idSchema } from "@/core/common/fields";
import { createDocumentQuery } from "@/core/common/query";
import { imageCollection } from "@/core/images/models/image.model";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";

const pathSchema = z.tuple([idSchema, idSchema]);

/** Serves `GET /{restaurantId}/{imageId}`. Images are public, because the guest menu shows them. */
export function createImageHandler(services: FunctionServices): Parameters<typeof onRequest>[0] {
  return async (request, response) => {
    const { data: path } = pathSchema.safeParse(request.path.split("/").slice(-2));
    const [image] = path
      ? await readQuery(services, path[0], createDocumentQuery(imageCollection, path[1]))
      : [];
    if (!image) {
      response.sendStatus(404);
      return;
    }
    response.set({
      "Content-Type": image.contentType,
      "Cache-Control": "public, max-age=31536000, immutable",
      "X-Content-Type-Options": "nosniff",
      "Access-Control-Allow-Origin": "*",
    });
    response.send(Buffer.from(image.base64, "base64"));
  };
}
