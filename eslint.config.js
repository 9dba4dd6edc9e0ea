const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const SHARED_DIRECTORIES = [
  "api",
  "components",
  "dates",
  "hooks",
  "i18n",
  "log",
  "platform",
  "storage",
  "text",
  "theme",
];
const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**"];

module.exports = defineConfig([
  globalIgnores(["server", "dist", ".data", ".expo", "android", "ios", "src/lib/api/schema.d.ts"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
      // tsc checks the same, without parsing every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      // `async` also turns a synchronous exception into the rejection that an interface promises.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Imports run one way: routes → shell → features → shared directories.
    files: ["index.ts", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-nodejs-modules": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./index.ts", "./src"], from: ["./dev", "./e2e", "./benchmarks"] },
            { target: "./src/lib", from: "./src/app" },
            { target: "./src/lib/!(shell)/**", from: "./src/lib/shell/**" },
            {
              target: SHARED_DIRECTORIES.map((name) => `./src/lib/${name}`),
              from: "./src/lib",
              except: SHARED_DIRECTORIES.map((name) => `./${name}`),
            },
          ],
        },
      ],
      "no-console": "error",
      "no-restricted-globals": ["error", "document", "localStorage", "navigator", "window"],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "off" },
  },
  { files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
