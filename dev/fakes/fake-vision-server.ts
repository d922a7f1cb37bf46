import { once } from "node:events";
import { Hono } from "hono";
import { html } from "hono/html";
import { z } from "zod";
import type { DevPanel } from "../server/dev-panel";

const modeSchema = z.enum(["dish", "fencedDish", "notFood", "malformed", "serverError", "noAnswer"]);
export type FakeVisionMode = z.infer<typeof modeSchema>;

const MODE_LABELS: Record<FakeVisionMode, string> = {
  dish: "A dish",
  fencedDish: "A dish in a code fence",
  notFood: "Not food",
  malformed: "Malformed",
  serverError: "HTTP 503",
  noAnswer: "No answer",
};

const textPartSchema = z.object({ type: z.literal("text"), text: z.string() });
const imagePartSchema = z.object({
  type: z.literal("image_url"),
  image_url: z.object({ url: z.string().regex(/^data:image\/(jpeg|png);base64,/) }),
});
const requestSchema = z.object({
  messages: z.tuple([
    z.object({ role: z.literal("user"), content: z.tuple([textPartSchema, imagePartSchema]) }),
  ]),
  response_format: z.object({
    type: z.literal("json_schema"),
    json_schema: z.object({ schema: z.object({ type: z.literal("object") }) }),
  }),
});

function createAnswer(mode: FakeVisionMode, prompt: string): string {
  if (mode === "malformed") return "The stand-in vision server ignored the schema.";
  const answer = JSON.stringify({
    isFood: mode !== "notFood",
    name: "Stand-in Thali",
    category: /categories: \["([^"]+)"/.exec(prompt)?.[1] ?? "Specials",
    description: "A fixed answer from the stand-in vision server, which does not look at the photo.",
  });
  return mode === "fencedDish" ? ["Here it is:", "```json", answer, "```"].join("\n") : answer;
}

/** Implements the chat completions call of a vision server, with an answer selected on the dev page. */
export function createFakeVisionServer(): DevPanel {
  let mode: FakeVisionMode = "dish";
  const routes = new Hono()
    .post("/vision/mode", async (context) => {
      mode = modeSchema.parse((await context.req.parseBody()).mode);
      return context.redirect("/", 303);
    })
    .post("/vision/v1/chat/completions", async (context) => {
      const request = requestSchema.safeParse(await context.req.json());
      if (!request.success) return context.json({ error: { message: z.prettifyError(request.error) } }, 400);
      if (mode === "serverError") return context.json({ error: { message: "Loading model" } }, 503);
      if (mode === "noAnswer") await once(context.req.raw.signal, "abort");
      const content = createAnswer(mode, request.data.messages[0].content[0].text);
      return context.json({
        object: "chat.completion",
        model: "stand-in",
        choices: [{ index: 0, finish_reason: "stop", message: { role: "assistant", content } }],
      });
    });
  const renderSection: DevPanel["renderSection"] = () =>
    html`<p>“Suggest from photo” now gets: <strong>${MODE_LABELS[mode]}</strong></p>
      <form method="post" action="/vision/mode">
        ${modeSchema.options.map(
          (option) => html`<button name="mode" value="${option}">${MODE_LABELS[option]}</button> `,
        )}
      </form>`;
  return { title: "Vision server", routes, renderSection };
}
