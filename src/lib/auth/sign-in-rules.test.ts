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
    expect(extractCode(text)).toBe("012345");
  },
);
