import { describeError } from "@server/describeError";
import { expect, it } from "vitest";

it("appends the message of the cause", () => {
  const error = new Error("fetch failed", { cause: new Error("ECONNRESET") });

  expect(describeError(error)).toBe("fetch failed: ECONNRESET");
});

it("lists the errors of an AggregateError", () => {
  const error = new AggregateError([new Error("IPv6 refused"), new Error("IPv4 refused")]);

  expect(describeError(error)).toBe("IPv6 refused; IPv4 refused");
});
