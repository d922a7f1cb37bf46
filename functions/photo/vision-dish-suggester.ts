import { attempt } from "es-toolkit";
import { warn as logWarning } from "firebase-functions/logger";
import { z } from "zod";
import { RejectionError } from "@/core/common/rejection";
import type { StoredImage } from "@/core/images/models/image.model";
import {
  dishSuggestionSchema,
  SUGGESTION_TIMEOUT_MS,
  type DishSuggestion,
} from "@/core/menu/procedures/photo.procedures";
import type { DishSuggester } from "./dish-suggester";

interface VisionServerSettings {
  baseUrl: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

const MAX_ANSWER_TOKENS = 400;
const ANSWER_JSON_SCHEMA = {
  type: "object",
  properties: {
    isFood: { type: "boolean" },
    name: { type: "string" },
    category: { type: "string" },
    description: { type: "string" },
  },
  required: ["isFood", "name", "category", "description"],
  additionalProperties: false,
};

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});
const notFoodAnswerSchema = z.object({ isFood: z.literal(false) });

function createPrompt(categoryNames: readonly string[]): string {
  return [
    "You write entries for a restaurant menu. Look at the photo and answer with one JSON object:",
    '"isFood": true if it shows a dish or a drink, otherwise false, with the other fields empty.',
    '"name": the name of the dish as a menu would print it, in at most six words.',
    '"category": one of the existing categories if any fits, otherwise a short new one.',
    '"description": one sentence of at most 25 words. Make no claims about allergens.',
    `Existing categories: ${JSON.stringify(categoryNames)}`,
  ].join("\n");
}

function createRequestBody(image: StoredImage, categoryNames: readonly string[], model?: string): string {
  const content = [
    { type: "text", text: createPrompt(categoryNames) },
    { type: "image_url", image_url: { url: `data:${image.contentType};base64,${image.base64}` } },
  ];
  return JSON.stringify({
    model,
    messages: [{ role: "user", content }],
    response_format: { type: "json_schema", json_schema: { name: "dish", schema: ANSWER_JSON_SCHEMA } },
    temperature: 0,
    max_tokens: MAX_ANSWER_TOKENS,
  });
}

async function requestCompletion(
  { baseUrl, apiKey, timeoutMs = SUGGESTION_TIMEOUT_MS }: VisionServerSettings,
  body: string,
): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(`${baseUrl}/v1/chat/completions`, {
      method: "POST",
      headers: { "Content-Type": "application/json", ...(apiKey && { Authorization: `Bearer ${apiKey}` }) },
      body,
      // A redirect would send the photo to an address that the owner did not configure.
      redirect: "error",
      signal,
    });
    if (!response.ok) throw new Error(`Vision server returned HTTP ${response.status}`);
    return await response.text();
  } catch (error) {
    logWarning("The request to the vision server failed", error);
    throw new RejectionError(signal.aborted ? "photo.timedOut" : "photo.serverFailed");
  }
}

/** Ignores text around the outermost braces, because a model may wrap its JSON in prose or a code fence. */
function extractJsonObject(text: string): unknown {
  const [, value] = attempt((): unknown =>
    JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1)),
  );
  return value;
}

function parseSuggestion(responseText: string): DishSuggestion {
  const completion = completionSchema.safeParse(extractJsonObject(responseText));
  const answer = extractJsonObject(completion.data?.choices[0]?.message.content ?? "");
  if (notFoodAnswerSchema.safeParse(answer).success) throw new RejectionError("photo.notFood");
  const suggestion = dishSuggestionSchema.safeParse(answer);
  if (!suggestion.success) throw new RejectionError("photo.malformedAnswer");
  return suggestion.data;
}

/** A client for the chat completions API of llama.cpp, Ollama and vLLM. */
export function createVisionDishSuggester(settings: VisionServerSettings): DishSuggester {
  return {
    async suggestDish(image, categoryNames) {
      const body = createRequestBody(image, categoryNames, settings.model);
      return parseSuggestion(await requestCompletion(settings, body));
    },
  };
}
