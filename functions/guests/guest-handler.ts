import type { onRequest } from "firebase-functions/https";
import type { FunctionServices } from "../services";

export function createGuestHandler(_services: FunctionServices): Parameters<typeof onRequest>[0] {
  return (_request, response) => {
    response.sendStatus(404);
  };
}
