import { expect, test } from "vitest";
import { z } from "zod";
import { LIMITS } from "@/core/common/limits";
import { ALL_COMMANDS } from "@/core/registry/registry";
import { PROCEDURE_HANDLERS } from "@/functions/procedures/procedure-handlers";

interface SchemaNode {
  path: string;
  schema: z.core.$ZodType;
}

// The excluded fields never become a path: `shiftId` is only compared, and the others belong to outside services.
const ID_FIELD_PATTERN = /(\.id|(?<!shift|upi|store|client)Id|Ids\[\])$/;
const AMOUNT_FIELD_PATTERN = /(amount|price|tendered|float|counted|qty|covers)$/i;

/** Returns `schema` and every schema nested in it. */
function listSchemaNodes(path: string, schema: z.core.$ZodType): SchemaNode[] {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault) {
    return listSchemaNodes(path, schema.unwrap());
  }
  if (schema instanceof z.ZodUnion) return schema.options.flatMap((option) => listSchemaNodes(path, option));
  if (schema instanceof z.ZodPipe) return listSchemaNodes(path, schema.in);
  if (schema instanceof z.ZodArray)
    return [{ path, schema }, ...listSchemaNodes(`${path}[]`, schema.element)];
  if (!(schema instanceof z.ZodObject)) return [{ path, schema }];
  const fieldNodes = Object.entries(schema.shape).flatMap(([name, field]) =>
    listSchemaNodes(`${path}.${name}`, field),
  );
  return [{ path, schema }, ...fieldNodes];
}

const SCHEMA_NODES = [
  ...ALL_COMMANDS.flatMap(({ type, schema }) => listSchemaNodes(`${type} payload`, schema)),
  ...PROCEDURE_HANDLERS.flatMap(({ procedure }) =>
    listSchemaNodes(`${procedure.name} input`, procedure.input),
  ),
];

function selectByPath(pattern: RegExp) {
  return SCHEMA_NODES.filter(({ path }) => pattern.test(path));
}

function selectByType(type: z.core.$ZodTypeDef["type"]) {
  return SCHEMA_NODES.filter(({ schema }) => (schema as z.ZodType).type === type);
}

/** Returns the paths of the `nodes` that accept `value`. With `issueCode`, other issues are ignored. */
function listAcceptingPaths(nodes: SchemaNode[], value: unknown, issueCode?: string) {
  expect(nodes).not.toHaveLength(0);
  const acceptsValue = ({ schema }: SchemaNode) =>
    !z.safeParse(schema, value).error?.issues.some(({ code }) => !issueCode || code === issueCode);
  return nodes.filter(acceptsValue).map(({ path }) => path);
}

test("every object rejects an unknown field", () => {
  expect(listAcceptingPaths(selectByType("object"), { unknownField: 1 }, "unrecognized_keys")).toEqual([]);
});

test.each(["a/b", "..", "", "__name__"])("every id rejects %j", (id) => {
  expect(listAcceptingPaths(selectByPath(ID_FIELD_PATTERN), id)).toEqual([]);
});

test.each([-1, 1.5, "1"])("every amount and quantity rejects %j", (amount) => {
  expect(listAcceptingPaths(selectByPath(AMOUNT_FIELD_PATTERN), amount)).toEqual([]);
});

test.each([1e15, -1e15])("every number except a timestamp rejects %d", (value) => {
  const nodes = selectByType("number").filter(({ path }) => !path.endsWith("At"));

  expect(listAcceptingPaths(nodes, value)).toEqual([]);
});

test("every text has a maximum length", () => {
  expect(listAcceptingPaths(selectByType("string"), "A".repeat(LIMITS.payloadLength))).toEqual([]);
});

test("every list has a maximum length", () => {
  const unboundedNodes = selectByType("array").filter(
    ({ schema }) => z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }).maxItems === undefined,
  );

  expect(unboundedNodes.map(({ path }) => path)).toEqual([]);
});
