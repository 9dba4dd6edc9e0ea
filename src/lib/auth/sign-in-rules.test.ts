import { emailSchema, extractCode } from "./sign-in-rules";

test.each([
  [" Ada@Example.com ", "ada@example.com"],
  ["ada＠example。com", "ada@example.com"],
  ["ada@example", undefined],
])("the address %p is read as %p", (text, expected) => {
  expect(emailSchema.safeParse(text).data).toBe(expected);
});

test.each(["012 345", "０１２３４５", "Your code is: 012345. It is valid for 10 minutes."])(
  "pasting %p gives its code",
  (text) => {
    expect(extractCode(text, "")).toBe("012345");
  },
);

test.each(["98", "987654"])("a code that is pasted after %p replaces it", (previousCode) => {
  expect(extractCode(`${previousCode}012345`, previousCode)).toBe("012345");
});

test("a seventh digit is ignored", () => {
  expect(extractCode("0123456", "012345")).toBe("012345");
});
