import { redirectSystemPath, routeSharedText } from "./share-routing";

test.each([
  [" router\n", "router"],
  ["angle of\nattack", "angle of attack"],
  ["“ballast tank”,", "ballast tank"],
  ["packet loss.", "packet loss"],
  ["C#", "C#"],
  [".NET", ".NET"],
  ["e.g.", "e.g."],
  ["带宽。", "带宽"],
])("the shared term %p is searched as %p", (sharedText, text) => {
  expect(routeSharedText(sharedText)).toEqual({ target: "search", text });
});

test.each(["The router forwards packets.", "lift increases with the\nangle of attack"])(
  "the shared passage %p is translated unchanged",
  (text) => {
    expect(routeSharedText(text)).toEqual({ target: "translate", text });
  },
);

test.each([
  ["gewu://expo-sharing", "/share"],
  ["gewu://entry?headword=expo-sharing", "gewu://entry?headword=expo-sharing"],
])("the system link %p opens %p", (path, expected) => {
  expect(redirectSystemPath({ path })).toBe(expected);
});
