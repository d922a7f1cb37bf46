import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { requestCodeProcedure, verifyCodeProcedure } from "@/core/auth/procedures/auth.procedures";
import { MINUTE_MS } from "@/core/common/time";
import { issueSignInCode } from "@/functions/auth/sign-in-code";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { computeSha256 } from "@/functions/security/hash";
import { EmulatorRestaurant, runProcedure } from "../support/emulator-restaurant";
import { collectOutcomeCodes, getOutcomeCode } from "../support/outcomes";
import { createTestId } from "../support/sample-data";
import { getTestServices, readMail, readSignInCode } from "../support/test-stack";
import { createTestEmail, readAccount, readClaims } from "../support/test-users";

const services = getTestServices();
let email: string;

beforeEach(() => {
  email = createTestEmail();
});

async function requestCode(address = email) {
  await runProcedure(undefined, requestCodeProcedure, { email: address });
  return readSignInCode(address);
}

/** Returns the payload of the custom token. */
async function verifyCode(code: string, address = email): Promise<{ uid: string; claims?: object }> {
  const { customToken } = await runProcedure(undefined, verifyCodeProcedure, { email: address, code });
  return JSON.parse(Buffer.from(customToken.split(".")[1]!, "base64url").toString());
}

function createWrongCode(code: string, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, "0");
}

function tryWrongCodes(code: string, attemptCount: number) {
  return collectOutcomeCodes(
    range(1, attemptCount + 1).map((offset) => verifyCode(createWrongCode(code, offset))),
  );
}

function advanceClock(minutes: number) {
  services.clock.setTime(services.clock.getTime() + minutes * MINUTE_MS);
}

describe("a code", () => {
  test("signs a new address in, with no membership", async () => {
    const { uid } = await verifyCode(await requestCode());

    expect(await readAccount(uid)).toMatchObject({ email, memberships: [], currentRestaurantId: null });
  });

  test("varies in every digit for one address at one instant", async () => {
    const frozenServices = { ...services, clock: { getTime: () => 0 } };
    const codes: string[] = [];
    while (codes.length < 20) codes.push(await issueSignInCode(frozenServices, email));

    const distinctDigitCounts = range(6).map((index) => new Set(codes.map((code) => code[index])).size);
    expect(Math.min(...distinctDigitCounts)).toBeGreaterThan(2);
  });

  test("is stored only as a salted hash", async () => {
    const code = await requestCode();

    const record = (await services.firestore.doc(`signInCodes/${computeSha256(email)}`).get()).data()!;
    expect(record.codeHash).toBe(computeSha256(record.salt + code));
    expect(Object.values(record).map(String)).not.toContain(code);
  });

  test("works once", async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toThrow("auth.codeExpired");
  });

  test("works once when it is submitted twice at once", async () => {
    const code = await requestCode();

    expect(await collectOutcomeCodes([verifyCode(code), verifyCode(code)])).toEqual([
      "applied",
      "auth.codeExpired",
    ]);
  });

  test("works after 9 minutes", async () => {
    const code = await requestCode();
    advanceClock(9);

    await expect(verifyCode(code)).resolves.toHaveProperty("uid");
  });

  test("expires after 10 minutes", async () => {
    const code = await requestCode();
    advanceClock(10);

    await expect(verifyCode(code)).rejects.toThrow("auth.codeExpired");
  });

  test("is replaced by a newer one", async () => {
    const olderCode = await requestCode();
    await requestCode();

    await expect(verifyCode(olderCode)).rejects.toThrow("auth.wrongCode");
  });

  test("does not work for another address", async () => {
    await expect(verifyCode(await requestCode(), createTestEmail())).rejects.toThrow("auth.codeExpired");
  });

  test("works after 4 wrong attempts", async () => {
    const code = await requestCode();
    await tryWrongCodes(code, 4);

    await expect(verifyCode(code)).resolves.toHaveProperty("uid");
  });

  test("is invalidated by 5 wrong attempts", async () => {
    const code = await requestCode();
    await tryWrongCodes(code, 5);

    await expect(verifyCode(code)).rejects.toThrow("auth.tooManyAttempts");
  });

  test("counts 12 parallel wrong attempts against the same limit", async () => {
    const outcomeCodes = await tryWrongCodes(await requestCode(), 12);

    expect(outcomeCodes).toEqual([
      ...Array(8).fill("auth.tooManyAttempts"),
      ...Array(4).fill("auth.wrongCode"),
    ]);
  });
});

describe("code requests", () => {
  const requestInParallel = (requestCount: number) =>
    collectOutcomeCodes(range(requestCount).map(() => requestCode()));
  const dispatchRequest = (ipAddress: string, address: string, mailer = services.mailer) =>
    dispatchProcedure(
      { ...services, mailer },
      { userId: undefined, ipAddress },
      { name: requestCodeProcedure.name, restaurantId: null, input: { email: address } },
    );

  test("send one address at most 5 mails, also in parallel", async () => {
    expect(await requestInParallel(7)).toEqual([
      ...Array(5).fill("applied"),
      ...Array(2).fill("common.rateLimited"),
    ]);
    expect(await readMail(email)).toHaveLength(5);
  });

  test("are accepted again after 15 minutes", async () => {
    await requestInParallel(5);
    advanceClock(15);

    await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
  });

  test("share one limit among the spellings of an address", async () => {
    await requestInParallel(5);

    await expect(requestCode(email.toUpperCase())).rejects.toThrow("common.rateLimited");
  });

  test("are limited to 250 an hour from one IP address", async () => {
    const ipAddress = createTestId();
    await dispatchRequest(ipAddress, createTestEmail());
    await services.firestore
      .doc(`rateLimits/${computeSha256(`codesPerIpAddress:${ipAddress}`)}`)
      .update({ count: 249 });

    expect(getOutcomeCode(await dispatchRequest(ipAddress, createTestEmail()))).toBe("applied");
    expect(getOutcomeCode(await dispatchRequest(ipAddress, createTestEmail()))).toBe("common.rateLimited");
  });

  test("answer a staff address and an unknown one alike", async () => {
    const restaurant = await EmulatorRestaurant.createEmpty();

    expect(await dispatchRequest(createTestId(), restaurant.getEmail("waiter"))).toEqual(
      await dispatchRequest(createTestId(), email),
    );
  });

  test("report a mail failure", async () => {
    const failingMailer = { sendMail: () => Promise.reject(new Error("The SMTP server is unreachable")) };

    expect(getOutcomeCode(await dispatchRequest(createTestId(), email, failingMailer))).toBe(
      "auth.mailFailed",
    );
  });
});

describe("sign-in", () => {
  test("treats addresses that differ in case and padding as one user", async () => {
    const firstToken = await verifyCode(await requestCode(` ${email.toUpperCase()} `), email);
    const secondToken = await verifyCode(await requestCode(email), ` ${email.toUpperCase()} `);

    expect(secondToken.uid).toBe(firstToken.uid);
  });

  test("sets the claims on the user and not in the custom token", async () => {
    const restaurant = await EmulatorRestaurant.createEmpty();
    email = restaurant.getEmail("captain");
    await services.auth.setCustomUserClaims(restaurant.userIds.captain, null);

    const token = await verifyCode(await requestCode());

    expect(await readClaims(token.uid)).toEqual({ restaurantId: restaurant.id, role: "captain" });
    expect(token.claims).toBeUndefined();
  });
});
