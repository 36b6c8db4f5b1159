// These two come only as ES modules, which Jest's loader does not take. Node's own loads the real ones.
const mockLoad = (name) => process.getBuiltinModule("node:module").createRequire(`${__dirname}/`)(name);

jest.mock("ensure-string", () => mockLoad("ensure-string"));
jest.mock("@exodus/bytes/encoding-lite.js", () => mockLoad("@exodus/bytes/encoding-lite.js"));
